import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import { applyChanges } from '@/music/sceneEdits';
import { editScene, useScene } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { LevelMeter } from './LevelMeter';
import { VolumeFader } from './VolumeFader';

const FULL_LIGHT_REDUCTION_DB = 1;

function LimiterLight() {
    const { tw } = useTheme();
    const reductionDb = useStatusSharedValue('limiterReductionDb');
    const lightStyle = useAnimatedStyle(() => ({
        opacity: Math.min(reductionDb.get() / FULL_LIGHT_REDUCTION_DB, 1),
    }));
    return (
        <View accessible role="img" aria-label="Limiter light" style={tw`items-center gap-1 pt-1`}>
            <View style={tw`h-2 w-6 overflow-hidden rounded-full bg-line`}>
                <Animated.View style={[tw`flex-1 bg-accent`, lightStyle]} />
            </View>
            <AppText variant="caption" tone="secondary" isCompact>
                Limit
            </AppText>
        </View>
    );
}

export function MasterStrip() {
    const { tw, colors } = useTheme();
    const volume = useScene((scene) => scene.masterVolume);
    const leftLevel = useStatusSharedValue('masterLevel', 0);
    const rightLevel = useStatusSharedValue('masterLevel', 1);
    return (
        <Card style={tw`flex-1 gap-1 px-0 py-2`}>
            <AppText variant="caption" numberOfLines={1} isCompact style={tw`text-center`}>
                Master
            </AppText>
            <VolumeFader
                label="Master volume"
                value={volume}
                defaultValue={1}
                onChange={(masterVolume, gestureId) =>
                    editScene((scene) => applyChanges(scene, { masterVolume }), gestureId)
                }>
                <LevelMeter
                    level={leftLevel}
                    color={colors.primary}
                    style={tw`absolute inset-y-2.5 right-1/2 mr-2`}
                />
                <LevelMeter
                    level={rightLevel}
                    color={colors.primary}
                    style={tw`absolute inset-y-2.5 left-1/2 ml-2`}
                />
            </VolumeFader>
            <LimiterLight />
        </Card>
    );
}
