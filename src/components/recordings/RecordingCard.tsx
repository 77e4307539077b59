import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import type { Recording } from '@/services/recordings/sessionFiles';
import { useIsFullEdition } from '@/stores/editions/editionStore';
import {
    deleteRecording,
    renameRecording,
    saveRecordingAsWav,
    shareRecording,
    toggleRecordingPlayback,
} from '@/stores/recording/recordingActions';
import { useRecordingPlayerStore } from '@/stores/recording/recordingPlayerStore';
import { updateSettings, useSetting } from '@/stores/settingsStore';
import { formatByteCount, formatClockTime } from '@/utils/format';
import { View } from 'react-native';
import { SeekBar } from './SeekBar';

const DATE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
});

const CHANNEL_OPTIONS = [
    { value: 1, label: 'Mono' },
    { value: 2, label: 'Stereo' },
] as const;

function RecordingActions({ recording }: { recording: Recording }) {
    const { tw, colors } = useTheme();
    const isFull = useIsFullEdition();
    const channels = useSetting('sessionExportChannels');
    return (
        <>
            <View style={tw`flex-row items-center gap-3`}>
                <AppText variant="detail" tone="secondary" style={tw`flex-1`}>
                    24-bit, 48 kHz
                </AppText>
                <SegmentedControl
                    label="Export channels"
                    options={CHANNEL_OPTIONS}
                    value={channels}
                    onChange={(sessionExportChannels) => updateSettings({ sessionExportChannels })}
                    style={tw`w-40`}
                />
            </View>
            <View style={tw`flex-row items-center gap-2`}>
                <Button
                    label="Export WAV"
                    isCompact
                    icon={isFull ? 'download-outline' : 'lock-closed'}
                    variant="inverse"
                    onPress={() => saveRecordingAsWav(recording)}
                    style={tw`flex-1 px-2`}
                />
                <IconButton
                    icon="share-outline"
                    label="Share"
                    isLocked={!isFull}
                    variant="filled"
                    onPress={() => shareRecording(recording)}
                />
                <IconButton
                    icon="pencil-outline"
                    label="Rename"
                    isLocked={!isFull}
                    variant="filled"
                    onPress={() => renameRecording(recording)}
                />
                <IconButton
                    icon="trash-outline"
                    label="Delete"
                    isLocked={!isFull}
                    variant="filled"
                    color={colors.accentText}
                    onPress={() => deleteRecording(recording)}
                />
            </View>
        </>
    );
}

interface RecordingCardProps {
    recording: Recording;
    isExpanded: boolean;
    onExpand: (id: string) => void;
}

export function RecordingCard({ recording, isExpanded, onExpand }: RecordingCardProps) {
    const { tw } = useTheme();
    const isFull = useIsFullEdition();
    const { id, name, createdAt, sizeBytes, durationMs } = recording;
    const isPlaying = useRecordingPlayerStore(
        ({ recordingId, streamId }) => recordingId === id && streamId !== null,
    );
    const duration = formatClockTime(durationMs / 1000);
    const detail = `${DATE_TIME_FORMAT.format(new Date(createdAt))} · ${formatByteCount(sizeBytes)}`;

    return (
        <Card style={tw`gap-3`}>
            <View style={tw`flex-row items-center gap-3`}>
                <IconButton
                    icon={isPlaying ? 'pause' : 'play'}
                    label={`${isPlaying ? 'Pause' : 'Play'} ${name}`}
                    variant={isExpanded ? 'accent' : 'filled'}
                    isLocked={!isFull}
                    onPress={() => {
                        onExpand(id);
                        void toggleRecordingPlayback(recording);
                    }}
                />
                <Touchable
                    aria-label={`${name}, ${duration}, ${detail}`}
                    aria-expanded={isExpanded}
                    onPress={() => onExpand(id)}
                    style={tw`min-h-11 flex-1 flex-row items-center gap-3`}>
                    <View style={tw`flex-1`}>
                        <AppText weight="semibold" numberOfLines={isExpanded ? 3 : 1}>
                            {name}
                        </AppText>
                        <AppText variant="detail" tone="secondary">
                            {detail}
                        </AppText>
                    </View>
                    {!isExpanded && (
                        <AppText variant="label" tone="secondary" isTabular>
                            {duration}
                        </AppText>
                    )}
                </Touchable>
            </View>
            {isExpanded && <SeekBar recording={recording} />}
            {isExpanded && <RecordingActions recording={recording} />}
        </Card>
    );
}
