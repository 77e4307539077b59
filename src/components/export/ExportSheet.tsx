import { useExitAfterAction } from '@/components/scenes/useExitAfterAction';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useSceneSnapshot } from '@/hooks/useSceneSnapshot';
import { useTheme } from '@/hooks/useTheme';
import { getRangeSeconds, listRangePads } from '@/services/audio/exportAudio';
import type { RenderRange } from '@/services/audio/renderScene';
import { useIsFullEdition } from '@/stores/editions/editionStore';
import { exportAudio, type ExportContent } from '@/stores/recording/audioExport';
import { formatClockTime } from '@/utils/format';
import { navigateBack } from '@/utils/navigation';
import { useState } from 'react';
import { View } from 'react-native';
import { DEFAULT_LOOP_BARS, LoopLengthRow } from './LoopLengthRow';

const RANGE_OPTIONS = [
    { value: 'song', label: 'Song' },
    { value: 'loop', label: 'Loop' },
] as const;

const HINTS = {
    song: {
        ready: 'The whole song, until its effects have rung out.',
        silent: 'The song plays nothing yet. Build one under Song in the scene menu, or export a loop.',
    },
    loop: {
        ready: 'The pads that are on, as a seamless loop with its tempo in the file.',
        silent: 'Nothing is on. Start a Loop pad or enter some steps first.',
    },
};

export function ExportSheet() {
    const { tw } = useTheme();
    const isFull = useIsFullEdition();
    const scene = useSceneSnapshot();
    const [kind, setKind] = useState<'song' | 'loop'>(scene.song.length > 0 ? 'song' : 'loop');
    const [bars, setBars] = useState(DEFAULT_LOOP_BARS);
    const [content, setContent] = useState<ExportContent>('mix');
    const runAndClose = useExitAfterAction(navigateBack);
    const range: RenderRange = kind === 'song' ? { kind } : { kind, bars };
    const isSilent = listRangePads(scene, range).length === 0;

    const footer = (
        <View style={tw`flex-row gap-2`}>
            <Button
                label={content === 'mix' ? 'Export WAV' : 'Export stems'}
                icon={isFull ? undefined : 'lock-closed'}
                size="large"
                disabled={isSilent}
                onPress={() => void runAndClose(() => exportAudio(range, content, 'save'))}
                style={tw`flex-1 px-2`}
            />
            <Button
                label="Share"
                icon={isFull ? 'share-outline' : 'lock-closed'}
                variant="secondary"
                size="large"
                disabled={isSilent}
                onPress={() => void runAndClose(() => exportAudio(range, content, 'share'))}
            />
        </View>
    );
    return (
        <Sheet title="Export audio" footer={footer}>
            <SegmentedControl
                label="What to export"
                options={RANGE_OPTIONS}
                value={kind}
                onChange={setKind}
                style={tw`mx-5 my-1`}
            />
            <Hint text={HINTS[kind][isSilent ? 'silent' : 'ready']} />
            {kind === 'loop' ? (
                <LoopLengthRow bars={bars} onChange={setBars} />
            ) : (
                <Row label="Length" value={formatClockTime(getRangeSeconds(scene, range))} />
            )}
            <Row
                label="Mix"
                detail="One stereo WAV, 24-bit 48 kHz"
                icon="pulse-outline"
                isSelected={content === 'mix'}
                onPress={() => setContent('mix')}
            />
            <Row
                label="Stems"
                detail="Each pad and send, in one ZIP"
                icon="layers-outline"
                isSelected={content === 'stems'}
                onPress={() => setContent('stems')}
            />
        </Sheet>
    );
}
