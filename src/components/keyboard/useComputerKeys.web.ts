import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import type { ComputerKeyListener } from './useComputerKeys';

/** Physical keys by semitone, as in most music programs: the home row is the white keys. */
const KEY_CODES = [...'AWSEDFTGYHUJKOLP'].map((letter) => `Key${letter}`);

export function useComputerKeys(lowestNote: number, onKey: ComputerKeyListener): void {
    useFocusEffect(
        useCallback(() => {
            const controller = new AbortController();
            const { signal } = controller;
            const handleKeyDown = (event: KeyboardEvent) => {
                const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
                if (hasModifier || !/^(Key|Digit)/.test(event.code)) return;
                // A missed piano key must not reach the pad shortcuts, which select another pad.
                event.stopPropagation();
                const semitone = KEY_CODES.indexOf(event.code);
                if (semitone >= 0) onKey(event.code, lowestNote + semitone);
            };
            const releaseKey = (keyCode: string) => onKey(keyCode, undefined);
            window.addEventListener('keydown', handleKeyDown, { signal, capture: true });
            window.addEventListener('keyup', ({ code }) => releaseKey(code), { signal });
            window.addEventListener('blur', () => KEY_CODES.forEach(releaseKey), { signal });
            return () => controller.abort();
        }, [lowestNote, onKey]),
    );
}
