import { MAX_NAME_LENGTH, normalizeName } from '@/music/name';
import { requestText, type TextRequest } from './dialogStore';

type NameRequest = Pick<TextRequest, 'title' | 'label' | 'initialValue' | 'confirmLabel'>;

/** Resolves to a normalized name that is not empty, or to null if the user cancels. */
export async function requestName(request: NameRequest): Promise<string | null> {
    const text = await requestText({
        confirmLabel: 'Rename',
        ...request,
        maxLength: MAX_NAME_LENGTH,
        validate: (candidate) => (normalizeName(candidate) ? null : 'Enter a name.'),
    });
    return text === null ? null : normalizeName(text);
}
