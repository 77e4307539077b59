import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTheme } from '@/hooks/useTheme';
import { LOOP_TAKE_BARS } from '@/music/samples/takes';
import { clearLastTake, useTakeStore } from '@/stores/recording/takeStore';
import { type Settings, updateSettings, useSetting } from '@/stores/settingsStore';
import { formatCount } from '@/utils/format';
import { View } from 'react-native';

const MODE_OPTIONS = [
    { value: 'free', label: 'Free' },
    { value: 'trigger', label: 'Trigger' },
    { value: 'loopSync', label: 'Loop-sync' },
] as const;

const BAR_OPTIONS = LOOP_TAKE_BARS.map((bars) => ({
    value: bars,
    label: formatCount(bars, 'bar'),
}));

const MODE_HINTS = {
    free: 'Records from your tap until you stop it.',
    trigger: 'Waits for the first sound, so the take starts right on the hit.',
};

function changeOptions(changes: Partial<Settings>) {
    clearLastTake();
    updateSettings(changes);
}

export function TakeOptions() {
    const { tw } = useTheme();
    const mode = useSetting('recordMode');
    const bars = useSetting('recordBars');
    const isBusy = useTakeStore((state) => state.phase !== 'idle');
    return (
        <View style={tw`gap-2`}>
            <SegmentedControl
                label="Recording mode"
                options={MODE_OPTIONS}
                value={mode}
                disabled={isBusy}
                onChange={(recordMode) => changeOptions({ recordMode })}
            />
            {mode === 'loopSync' ? (
                <SegmentedControl
                    label="Loop length"
                    options={BAR_OPTIONS}
                    value={bars}
                    disabled={isBusy}
                    onChange={(recordBars) => changeOptions({ recordBars })}
                />
            ) : (
                <View style={tw`min-h-11 justify-center px-4`}>
                    <AppText variant="detail" tone="secondary" style={tw`text-center`}>
                        {MODE_HINTS[mode]}
                    </AppText>
                </View>
            )}
        </View>
    );
}
