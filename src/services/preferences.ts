/** Small values that are read synchronously: settings, the entitlement cache, recent scenes. */
import { parseJson } from '@/utils/json';
import { createMMKV } from 'react-native-mmkv';
import type { z } from 'zod';

const storage = createMMKV({ id: 'beatslate' });

/** Returns undefined if `key` is unset or its value does not match `schema`. */
export function readPreference<T>(key: string, schema: z.ZodType<T>): T | undefined {
    return schema.safeParse(parseJson(storage.getString(key) ?? '')).data;
}

export function writePreference(key: string, value: unknown): void {
    storage.set(key, JSON.stringify(value));
}
