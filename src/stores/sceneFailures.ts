import { SceneFileError } from '@/services/scenes/sceneDocument';
import { getErrorMessage } from '@/utils/errors';
import { showMessage } from './dialogStore';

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
