import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useCoarseStatus } from '@/hooks/useCoarseStatus';
import { useStatusState } from '@/hooks/useEngineStatus';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { useSelectedPadIndex } from '@/stores/editing/selectionStore';
import { useTakeStore } from '@/stores/recording/takeStore';
import { useSetting } from '@/stores/settingsStore';
import { formatClockTime, formatCount, formatDuration } from '@/utils/format';
import type { RecorderState } from '@engine/protocol/enums';
import { BEATS_PER_BAR } from '@engine/protocol/limits';
import { View } from 'react-native';
import { InputMeter } from './InputMeter';
import { TakeWaveform } from './TakeWaveform';
import { useRecorderState } from './useRecorderState';

function describeState(state: RecorderState, isLoop: boolean, passCount: number): string {
    return {
        idle: 'Ready',
        armed: isLoop ? 'Starts at the next bar' : 'Listening for a sound',
        countIn: 'Count-in',
        recording: 'Recording',
        looping: passCount > 1 ? `Looping ${passCount} passes` : 'Looping',
        overdubbing: `Overdubbing pass ${Math.max(2, passCount)}`,
    }[state];
}

function ElapsedTime() {
    const tenths = useCoarseStatus('takeSeconds', 0.1);
    return `${formatClockTime(tenths / 10)}.${tenths % 10}`;
}

function LoopPosition({ bars }: { bars: number }) {
    const barIndex = useCoarseStatus('takeProgress', 1 / bars);
    return `Bar ${Math.min(bars, barIndex + 1)} of ${bars}`;
}

function BeatCountdown() {
    const beat = useCoarseStatus('positionBeats', 1);
    return (Math.floor(beat / BEATS_PER_BAR) + 1) * BEATS_PER_BAR - beat;
}

/** `bars` is null outside Loop-sync mode. */
function TakeReadout({ state, bars }: { state: RecorderState; bars: number | null }) {
    const sound = useTakeStore((store) => store.lastTake?.sound);
    if (sound)
        return sound.bars
            ? formatCount(sound.bars, 'bar')
            : formatDuration(sound.frames / sound.sampleRate);
    if (state === 'idle') return bars ? formatCount(bars, 'bar') : '0:00.0';
    if (!bars) return <ElapsedTime />;
    return state === 'armed' || state === 'countIn' ? (
        <BeatCountdown />
    ) : (
        <LoopPosition bars={bars} />
    );
}

export function TakeDisplay() {
    const { tw } = useTheme();
    const mode = useSetting('recordMode');
    const chosenBars = useSetting('recordBars');
    const bars = mode === 'loopSync' ? chosenBars : null;
    const { phase, lastTake } = useTakeStore();
    const state = useRecorderState();
    const passCount = useStatusState('loopPassCount');
    const selectedPadIndex = useSelectedPadIndex();
    const { palette } = usePadIdentity(lastTake?.padIndex ?? selectedPadIndex);
    const isCapturing = state === 'recording' || state === 'overdubbing';
    const activity = phase === 'saving' ? 'Saving' : describeState(state, bars !== null, passCount);

    return (
        <Card style={tw`min-h-48 flex-1 gap-3`}>
            <View style={tw`flex-row items-center gap-2`}>
                <View
                    style={[
                        tw`h-2.5 w-2.5 rounded-full`,
                        isCapturing ? tw`bg-accent` : tw`border-2 border-secondary`,
                    ]}
                />
                <AppText
                    role="status"
                    variant="label"
                    tone={isCapturing ? 'accentText' : 'secondary'}
                    numberOfLines={2}
                    isCompact
                    style={tw`flex-1`}>
                    {lastTake
                        ? `${lastTake.sound.name} is on pad ${lastTake.padIndex + 1}`
                        : activity}
                </AppText>
                <AppText role="timer" variant="title" isTabular isCompact>
                    <TakeReadout state={state} bars={bars} />
                </AppText>
            </View>
            <TakeWaveform
                color={palette.text}
                barCount={(lastTake ? lastTake.sound.bars : bars) ?? 1}
                hasTake={state !== 'idle' || phase === 'saving' || lastTake !== null}
                hasPlayhead={isCapturing || state === 'looping'}
            />
            <InputMeter isTriggerMode={mode === 'trigger'} />
        </Card>
    );
}
