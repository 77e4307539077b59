import { AppText } from '@/components/ui/AppText';
import { Fader } from '@/components/ui/Fader';
import { useCoarseStatus } from '@/hooks/useCoarseStatus';
import { useTheme } from '@/hooks/useTheme';
import type { Recording } from '@/services/recordings/sessionFiles';
import {
    cueRecording,
    resumeRecording,
    useRecordingPlayerStore,
} from '@/stores/recording/recordingPlayerStore';
import { formatClockTime } from '@/utils/format';
import { useRef } from 'react';
import { View } from 'react-native';

const POSITION_STEP_SECONDS = 0.1;
const KEY_STEP_SECONDS = 5;

export function SeekBar({ recording }: { recording: Recording }) {
    const { tw } = useTheme();
    const { recordingId, streamId, startSeconds } = useRecordingPlayerStore();
    const playedSeconds =
        useCoarseStatus('playbackSeconds', POSITION_STEP_SECONDS) * POSITION_STEP_SECONDS;
    const shouldResume = useRef(false);
    const isCurrent = recordingId === recording.id;
    const currentSeconds = streamId === null ? startSeconds : playedSeconds;
    const durationSeconds = recording.durationMs / 1000;
    const positionSeconds = isCurrent ? Math.min(currentSeconds, durationSeconds) : 0;

    return (
        <View>
            <Fader
                label="Position"
                isBare
                value={positionSeconds}
                min={0}
                max={durationSeconds}
                step={POSITION_STEP_SECONDS}
                keyStep={KEY_STEP_SECONDS}
                defaultValue={0}
                formatValue={formatClockTime}
                onChange={(seconds) => {
                    if (isCurrent && streamId !== null) shouldResume.current = true;
                    cueRecording(recording.id, seconds);
                }}
                onChangeEnd={() => {
                    if (shouldResume.current) resumeRecording();
                    shouldResume.current = false;
                }}
                style={tw`-mx-1`}
            />
            <View aria-hidden style={tw`-mt-2 flex-row justify-between`}>
                {[positionSeconds, durationSeconds].map((seconds, index) => (
                    <AppText key={index} variant="caption" tone="secondary" isTabular>
                        {formatClockTime(seconds)}
                    </AppText>
                ))}
            </View>
        </View>
    );
}
