import { SceneFileError } from '@/services/scenes/sceneDocument';
import { showMessage } from '@/stores/overlays/dialogStore';
import { getErrorMessage } from '@/utils/errors';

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
