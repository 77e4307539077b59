import { AppText } from '@/components/ui/AppText';
import { createToggleProps } from '@/components/ui/toggleProps';
import { Touchable } from '@/components/ui/Touchable';
import { useRecentScenes } from '@/hooks/useRecentScenes';
import { useTheme } from '@/hooks/useTheme';
import { formatTempo } from '@/music/tempo/tempo';
import { BUILT_IN_SUMMARIES } from '@/stores/scenes/sceneLibrary';
import { useScene } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';
import { SceneThumbnail } from './SceneThumbnail';

const RECENT_COUNT = 2;

/** The built-in scenes and the most recent ones, each one tap away. */
export function SceneShortcuts({ onOpen }: { onOpen: (id: string) => void }) {
    const { tw } = useTheme();
    const openSceneId = useScene((scene) => scene.id);
    const recentScenes = useRecentScenes(RECENT_COUNT);
    return (
        <View style={tw`flex-row flex-wrap px-3`}>
            {[...BUILT_IN_SUMMARIES, ...recentScenes].map(({ id, name, bpm, pads }) => (
                <View key={id} style={tw`min-w-1/2 flex-1 p-1`}>
                    <Touchable
                        aria-label={`Open ${name}`}
                        {...createToggleProps(id === openSceneId)}
                        style={[
                            tw`grow flex-row items-center gap-1 rounded-2xl border-2 bg-raised p-1 pr-2`,
                            id === openSceneId ? tw`border-primary` : tw`border-raised`,
                        ]}
                        onPress={() => onOpen(id)}>
                        <SceneThumbnail pads={pads} size={42} />
                        <View style={tw`flex-1`}>
                            <AppText variant="caption" isCompact numberOfLines={1}>
                                {name}
                            </AppText>
                            <AppText variant="caption" isCompact weight="regular" tone="secondary">
                                {formatTempo(bpm)}
                            </AppText>
                        </View>
                    </Touchable>
                </View>
            ))}
        </View>
    );
}
