import { MAX_NAME_LENGTH, normalizeName } from '@/music/name';
import { SceneFileError } from '@/services/scenes/sceneDocument';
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
    if (error instanceof SceneFileError) return error.reason;
    return error instanceof Error ? error.message : String(error);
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
