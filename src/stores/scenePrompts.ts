import { MAX_NAME_LENGTH, normalizeName } from '@/music/name';
import { SceneFileError } from '@/services/scenes/sceneDocument';
import { getErrorMessage } from '@/utils/errors';
import { requestText, showMessage } from './dialogStore';

/** Resolves to null if the user cancels. */
export async function requestSceneName(
    title: string,
    initialValue: string,
    confirmLabel: string,
): Promise<string | null> {
    const text = await requestText({
        title,
        label: 'Scene name',
        initialValue,
        confirmLabel,
        maxLength: MAX_NAME_LENGTH,
        validate: (candidate) => (normalizeName(candidate) ? null : 'Enter a name.'),
    });
    return text === null ? null : normalizeName(text);
}

export function describeFailure(error: unknown): string {
    return error instanceof SceneFileError ? error.reason : getErrorMessage(error);
}

/** Resolves to whether `action` completed. If it rejects, a dialog shows the cause. */
export async function runSceneAction(
    failureTitle: string,
    action: () => Promise<boolean>,
): Promise<boolean> {
    try {
        return await action();
    } catch (error) {
        void showMessage({ title: failureTitle, message: describeFailure(error) });
        return false;
    }
}
