import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useTheme } from '@/hooks/useTheme';
import type { Sample } from '@/music/sample';
import {
    getSelectionSeconds,
    MIN_LOOP_SECONDS,
    setSampleBars,
    setSampleKind,
} from '@/music/samples/loops';
import { editSample } from '@/stores/editing/editorStore';
import { useScene } from '@/stores/scenes/sceneStore';
import type { SampleKind } from '@engine/protocol/enums';
import { BarsRow } from './BarsRow';
import { confirmLoopTrim } from './confirmLoopTrim';
import { SAMPLE_KIND_OPTIONS } from './padLabels';

export function LoopSettings({ padIndex, sample }: { padIndex: number; sample: Sample }) {
    const { tw } = useTheme();
    const sceneBpm = useScene((scene) => scene.bpm);

    const changeKind = async (kind: SampleKind) => {
        const changedSample = setSampleKind(sample, kind, sceneBpm);
        if (await confirmLoopTrim(sample, changedSample)) editSample(padIndex, () => changedSample);
    };

    return (
        <>
            <SectionHeader title="Sample type" />
            <SegmentedControl
                label="Sample type"
                options={SAMPLE_KIND_OPTIONS}
                value={sample.kind}
                disabled={
                    sample.kind === 'oneShot' && getSelectionSeconds(sample) < MIN_LOOP_SECONDS
                }
                onChange={(kind) => void changeKind(kind)}
                style={tw`mx-5 mb-1`}
            />
            {sample.bars !== null && sample.sourceBpm !== null && (
                <BarsRow
                    bars={sample.bars}
                    sourceBpm={sample.sourceBpm}
                    keepsPitch={sample.keepPitch}
                    onChange={(bars) =>
                        editSample(padIndex, (current) => setSampleBars(current, bars))
                    }
                />
            )}
            {sample.sourceBpm !== null && (
                <ToggleRow
                    label="Keep pitch"
                    detail="Follow the tempo without changing key"
                    value={sample.keepPitch}
                    onChange={(keepPitch) =>
                        editSample(padIndex, (current) => ({ ...current, keepPitch }))
                    }
                />
            )}
        </>
    );
}
