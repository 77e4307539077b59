import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';
import type { SceneSummary } from '@/services/scenes/sceneSummary';
import { requestChoice } from '@/stores/overlays/dialogStore';
import { deleteScene, duplicateScene, renameScene } from '@/stores/scenes/sceneActions';
import { useScene } from '@/stores/scenes/sceneStore';
import { exportScene } from '@/stores/scenes/sceneTransfer';
import { describeScene } from './sceneText';
import { SceneThumbnail } from './SceneThumbnail';

const ACTIONS = {
    Rename: renameScene,
    Duplicate: duplicateScene,
    Export: exportScene,
    Delete: deleteScene,
};

const UNREADABLE_SCENE_NAME = 'Unreadable scene';

async function chooseAction(summary: SceneSummary): Promise<void> {
    const labels: (keyof typeof ACTIONS)[] =
        summary.source === 'builtin'
            ? ['Duplicate', 'Export']
            : ['Rename', 'Duplicate', 'Export', 'Delete'];
    const choice = await requestChoice({
        title: summary.name,
        choices: labels.map((label) => ({
            label,
            value: label,
            variant: label === 'Delete' ? 'destructive' : 'secondary',
        })),
    });
    if (choice) await ACTIONS[choice](summary);
}

export function SceneRow({ summary, onOpen }: { summary: SceneSummary; onOpen: () => void }) {
    const { colors } = useTheme();
    const isOpen = useScene((scene) => scene.id === summary.id);
    return (
        <Row
            label={summary.name}
            detail={describeScene(summary)}
            aria-label={`Open ${summary.name}`}
            aria-current={isOpen}
            accessibilityHint={describeScene(summary)}
            leading={<SceneThumbnail pads={summary.pads} />}
            accessory={isOpen && <Icon name="checkmark" size={20} color={colors.accentText} />}
            trailing={
                <IconButton
                    icon="ellipsis-horizontal"
                    label={`Options for ${summary.name}`}
                    color={colors.secondary}
                    onPress={() => chooseAction(summary)}
                />
            }
            onPress={onOpen}
        />
    );
}

/** Opening it shows why it is unreadable. */
export function UnreadableSceneRow({ id, onOpen }: { id: string; onOpen: () => void }) {
    return (
        <Row
            label={UNREADABLE_SCENE_NAME}
            detail="Damaged, or saved by a newer version"
            icon="warning-outline"
            trailing={
                <IconButton
                    icon="trash-outline"
                    label="Delete unreadable scene"
                    onPress={() => deleteScene({ id, name: UNREADABLE_SCENE_NAME })}
                />
            }
            onPress={onOpen}
        />
    );
}
