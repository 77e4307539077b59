import { PadPlayTools } from '@/components/sequencer/PadPlayTools';
import { MIN_WIDTH_FOR_SCENE_NAME } from '@/components/transport/TransportBar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useTabListener } from '@/contexts/TabVisibilityContext';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { setEditingPads, useIsEditingPads } from '@/stores/editing/padEditModeStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';
import { FirstRunHint } from './FirstRunHint';
import { PadGrid } from './PadGrid';
import { StopSoundsButton } from './StopSoundsButton';

/** In points. A shorter window needs all of its height for pads of 44 points. */
const MIN_HEIGHT_FOR_HINT = 380;

export function PadPanel() {
    const { tw } = useTheme();
    const { width, height } = useLayout();
    const sceneName = useScene((scene) => scene.name);
    const isEditing = useIsEditingPads();
    // Other tabs show pads without the toggle, and those must play.
    useTabListener('hide', () => setEditingPads(false));

    const title = width < MIN_WIDTH_FOR_SCENE_NAME ? sceneName : 'Pads';
    return (
        <View style={tw`flex-1 px-2 pb-1`}>
            <View style={tw`h-12 flex-row items-center pl-2`}>
                <AppText
                    role="heading"
                    variant="heading"
                    numberOfLines={1}
                    isCompact
                    style={tw`flex-1`}>
                    {isEditing ? 'Pick a pad' : title}
                </AppText>
                <StopSoundsButton />
                <PadPlayTools />
                <IconButton
                    icon="pencil"
                    iconSize={20}
                    label="Edit pads"
                    isSelected={isEditing}
                    onPress={() => setEditingPads(!isEditing)}
                />
            </View>
            <PadGrid />
            {height >= MIN_HEIGHT_FOR_HINT && <FirstRunHint />}
        </View>
    );
}
