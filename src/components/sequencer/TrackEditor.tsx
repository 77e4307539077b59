import { TextTabs } from '@/components/ui/TextTabs';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { listStepParameters } from '@/music/sequencer/stepParameters';
import { useSequencerStore } from '@/stores/editing/sequencerStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { Fragment } from 'react';
import { View } from 'react-native';
import { EmptyTrack } from './EmptyTrack';
import { LaneRow } from './LaneRow';
import { PageSelector } from './PageSelector';
import { listRowSpans } from './rowSpans';
import { StepRow } from './StepRow';
import { PatternButton, TrackButtons } from './TrackButtons';
import { VariationSelector } from './VariationSelector';

interface TrackEditorProps {
    padIndex: number;
    /** Puts the toolbars on one line and a page's steps in one row. */
    isWide: boolean;
}

/** One track: its variations and pages, its steps, and a lane of values under them. */
export function TrackEditor({ padIndex, isWide }: TrackEditorProps) {
    const { tw } = useTheme();
    const { palette } = usePadIdentity(padIndex);
    const sample = useScene((scene) => scene.pads[padIndex].sample);
    const keyboardMode = useScene((scene) => scene.pads[padIndex].keyboardMode);
    const laneId = useSequencerStore((state) => state.laneId);
    if (!sample) return <EmptyTrack padIndex={padIndex} />;

    const parameters = listStepParameters({ sample, keyboardMode });
    const parameter = parameters.find(({ id }) => id === laneId) ?? parameters[0];
    const toolbarStyle = tw`flex-row items-center justify-between gap-1.5`;
    return (
        <View style={tw`flex-1 px-1`}>
            <View style={[tw`gap-1.5 px-1 py-1`, isWide && tw`flex-row flex-wrap justify-between`]}>
                <View style={toolbarStyle}>
                    <VariationSelector key={padIndex} padIndex={padIndex} />
                    <TrackButtons padIndex={padIndex} />
                </View>
                <View style={toolbarStyle}>
                    <PageSelector padIndex={padIndex} />
                    <PatternButton padIndex={padIndex} />
                </View>
            </View>
            <View role="group" aria-label="Steps" style={tw`flex-1`}>
                {listRowSpans(padIndex, isWide).map((span) => (
                    <Fragment key={span.firstColumn}>
                        <StepRow {...span} style={tw`mt-1 max-h-20 min-h-11 flex-4`} />
                        <LaneRow
                            {...span}
                            parameter={parameter}
                            palette={palette}
                            style={tw`flex-5`}
                        />
                    </Fragment>
                ))}
            </View>
            <TextTabs
                isCompact
                label="Lane"
                options={parameters.map(({ id, label }) => ({ value: id, label }))}
                value={parameter.id}
                onChange={(id) => useSequencerStore.setState({ laneId: id })}
                style={tw`-mx-1`}
            />
        </View>
    );
}
