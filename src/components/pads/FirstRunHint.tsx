import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { useScene } from '@/stores/scenes/sceneStore';
import { updateSettings, useSetting } from '@/stores/settingsStore';
import { View } from 'react-native';

const LOOP_HINT = 'Tap some loops. A pulsing pad is waiting to start on the next bar.';
const DRUM_HINT = 'Press Play, then drum along on the pads.';
const GESTURE_HINTS = [
    'Hold a pad to change its sound, mode and start option.',
    'Swipe along the tab bar to move between screens.',
];

/** Sits beside the pads, never over them. */
export function FirstRunHint() {
    const { tw, colors } = useTheme();
    const hintIndex = useSetting('dismissedHintCount');
    const isSceneEmpty = useScene(({ pads }) => pads.every((pad) => pad.sample === null));
    const hasLoopPad = useScene(({ pads }) => pads.some((pad) => pad.playMode === 'loop'));
    const hints = [hasLoopPad ? LOOP_HINT : DRUM_HINT, ...GESTURE_HINTS];
    if (isSceneEmpty || hintIndex >= hints.length) return null;
    return (
        <View role="note" style={tw`mx-1 mt-1 flex-row items-center gap-2 pl-2`}>
            <Icon name="bulb-outline" size={18} color={colors.secondary} />
            <AppText
                variant="caption"
                weight="medium"
                tone="secondary"
                isCompact
                style={tw`flex-1`}>
                {hints[hintIndex]}
            </AppText>
            <Button
                label="Got it"
                isCompact
                variant="plain"
                onPress={() => updateSettings({ dismissedHintCount: hintIndex + 1 })}
            />
        </View>
    );
}
