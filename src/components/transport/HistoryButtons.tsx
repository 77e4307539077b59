import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/useTheme';
import { redoEdit, undoEdit, useSceneStore } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';

export function HistoryButtons() {
    const { tw } = useTheme();
    const canUndo = useSceneStore((state) => state.undoStack.length > 0);
    const canRedo = useSceneStore((state) => state.redoStack.length > 0);
    return (
        <View style={tw`flex-row`}>
            <IconButton
                icon="arrow-undo"
                label="Undo"
                iconSize={20}
                disabled={!canUndo}
                onPress={undoEdit}
            />
            <IconButton
                icon="arrow-redo"
                label="Redo"
                iconSize={20}
                disabled={!canRedo}
                onPress={redoEdit}
            />
        </View>
    );
}
