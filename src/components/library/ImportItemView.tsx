import { BarsRow } from '@/components/pads/BarsRow';
import { SAMPLE_KIND_OPTIONS } from '@/components/pads/padLabels';
import { BpmField } from '@/components/transport/BpmField';
import { AlertText } from '@/components/ui/AlertText';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import {
    createImportedSound,
    type ImportDraft,
    needsTrim,
    setDraftBpm,
} from '@/music/samples/importDraft';
import { countBars, MIN_LOOP_SECONDS } from '@/music/samples/loops';
import { formatTempo } from '@/music/tempo/tempo';
import { type ImportItem, setImportDraft } from '@/stores/library/importStore';
import { stopPreview, toggleSoundPreview, usePreviewStore } from '@/stores/library/previewStore';
import { formatCount, formatDuration } from '@/utils/format';
import type { HashedWavInfo } from '@engine/jobs/wavJobs';
import { MAX_LOOP_BARS } from '@engine/protocol/limits';
import { View } from 'react-native';

interface DraftFormProps {
    index: number;
    info: HashedWavInfo;
    draft: ImportDraft;
}

function describeLongLoop({ seconds, bpm }: ImportDraft): string {
    const length = formatCount(countBars(seconds, bpm), 'bar');
    return `This is ${length} at ${formatTempo(bpm)}, and loops can be at most ${MAX_LOOP_BARS}. Trim it, or keep it whole as a one-shot.`;
}

function DraftForm({ index, info, draft }: DraftFormProps) {
    const { tw } = useTheme();
    const isPreviewing = usePreviewStore((state) => state.key === info.hash && state.isLooping);
    const sound = createImportedSound(draft, info, 'imported');
    const changeDraft = (changedDraft: ImportDraft) => {
        stopPreview();
        setImportDraft(index, changedDraft);
    };

    return (
        <View style={tw`pb-3`}>
            <Row
                label={draft.name}
                detail={`${formatDuration(draft.seconds)} · ${info.bitDepth}-bit · ${info.sampleRate / 1000} kHz · ${info.channels === 1 ? 'mono' : 'stereo'}`}
                trailing={
                    <IconButton
                        variant="filled"
                        icon={isPreviewing ? 'stop' : 'play'}
                        iconSize={18}
                        label={`Preview ${draft.name}`}
                        onPress={() => void toggleSoundPreview(sound)}
                        style={tw`mr-2`}
                    />
                }
            />
            <SegmentedControl
                label={`Type of ${draft.name}`}
                options={SAMPLE_KIND_OPTIONS}
                value={draft.kind}
                disabled={draft.seconds < MIN_LOOP_SECONDS}
                onChange={(kind) => changeDraft({ ...draft, kind })}
                style={tw`mx-5 mt-1`}
            />
            {draft.kind === 'loop' && (
                <BpmField
                    label="The loop’s own tempo (BPM)"
                    bpm={draft.bpm}
                    onChange={(bpm) => changeDraft(setDraftBpm(draft, bpm))}
                    style={tw`mx-5 mt-3`}
                />
            )}
            {needsTrim(draft) && (
                <AlertText message={describeLongLoop(draft)} style={tw`px-5 pt-3`} />
            )}
            {sound.sourceBpm !== null && !needsTrim(draft) && (
                <BarsRow
                    bars={draft.bars}
                    sourceBpm={sound.sourceBpm}
                    onChange={(bars) => changeDraft({ ...draft, bars })}
                />
            )}
        </View>
    );
}

function FailedItem({ fileName, message }: { fileName: string; message: string }) {
    const { colors } = useTheme();
    useAnnouncement(`${fileName}: ${message}`);
    return (
        <View role="alert">
            <Row
                leading={<Icon name="alert-circle" color={colors.accentText} />}
                label={fileName}
                detail={message}
            />
        </View>
    );
}

export function ImportItemView({ index, item }: { index: number; item: ImportItem }) {
    const { tw } = useTheme();
    if (item.state === 'ready')
        return <DraftForm index={index} info={item.info} draft={item.draft} />;
    if (item.state === 'failed')
        return <FailedItem fileName={item.fileName} message={item.message} />;
    return (
        <View style={tw`gap-2 px-5 py-3`}>
            <AppText numberOfLines={1}>{item.fileName}</AppText>
            <ProgressBar label={`Reading ${item.fileName}`} fraction={item.fraction} />
        </View>
    );
}
