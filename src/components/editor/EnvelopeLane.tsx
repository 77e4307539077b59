import { useStrokeGesture } from '@/components/sequencer/useStrokeGesture';
import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { AppText } from '@/components/ui/AppText';
import { createLazySkiaComponent } from '@/components/ui/createLazySkiaComponent';
import { IconButton } from '@/components/ui/IconButton';
import { pointerStyles } from '@/components/ui/pointerStyles';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import {
    clearEnvelope,
    ENVELOPE_RANGES,
    removeEnvelopePoint,
    setEnvelopePoint,
} from '@/music/samples/envelopeEdits';
import { getEnvelopeValues } from '@/music/samples/envelopeValues';
import { editSample } from '@/stores/editing/editorStore';
import { formatPercent, formatSpokenPan } from '@/utils/formatLevels';
import { convertValueToFraction } from '@/utils/valueRange';
import type { EnvelopeKind } from '@engine/protocol/enums';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { EditedPadProps } from './editedPad';
import { beginLaneStroke, convertPointToPosition } from './laneStrokes';
import { Playhead } from './Playhead';
import { useFrameAxis } from './useFrameAxis';

const LaneCanvas = createLazySkiaComponent((canvases) => canvases.LaneCanvas);

const KEY_STEP = 0.1;
const LANES = {
    volume: { label: 'Volume', formatValue: formatPercent },
    pan: { label: 'Pan', formatValue: formatSpokenPan },
};

export function EnvelopeLane({ padIndex, sample, kind }: EditedPadProps & { kind: EnvelopeKind }) {
    const { tw, colors } = useTheme();
    const { palette } = usePadIdentity(padIndex);
    const { width, height, measureProps } = useMeasuredSize();
    const axis = useFrameAxis(sample, width, sample.reversed);
    const lane = { padIndex, kind, width, height };
    const gesture = useStrokeGesture((touch, gestureId) => beginLaneStroke(lane, touch, gestureId));
    const { label, formatValue } = LANES[kind];
    const points = sample.envelopes[kind];
    const values = getEnvelopeValues(kind, points);
    const curve = [...values, values[0]].map((value, step) =>
        convertPointToPosition(lane, { step, value }),
    );

    const createPointProps = (value: number, step: number) =>
        createAdjustableProps({
            label: `${label} point ${step + 1}`,
            valueText: formatValue(value),
            fraction: convertValueToFraction(value, ENVELOPE_RANGES[kind]),
            onAdjust: (stepCount) =>
                editSample(padIndex, (current) =>
                    setEnvelopePoint(current, kind, { step, value: value + stepCount * KEY_STEP }),
                ),
            onReset: () =>
                editSample(padIndex, (current) => removeEnvelopePoint(current, kind, step)),
        });

    return (
        <View style={tw`flex-1 flex-row overflow-hidden rounded-2xl bg-surface`}>
            <GestureDetector gesture={gesture}>
                <View
                    role="group"
                    aria-label={`${label} lane`}
                    {...measureProps}
                    style={tw`flex-1 overflow-hidden`}>
                    <View aria-hidden style={[tw`absolute inset-0`, pointerStyles.none]}>
                        <LaneCanvas
                            width={width}
                            height={height}
                            curve={curve}
                            points={points.map(({ step }) => curve[step])}
                            baselineY={convertPointToPosition(lane, { step: 0, value: 0 }).y}
                            color={points.length > 0 ? palette.text : colors.secondary}
                        />
                    </View>
                    {values.map((value, step) => (
                        <View
                            key={step}
                            {...createPointProps(value, step)}
                            style={[
                                tw`absolute inset-y-1 -ml-2 w-4 rounded`,
                                pointerStyles.none,
                                { left: curve[step].x },
                            ]}
                        />
                    ))}
                    <Playhead axis={axis} padIndex={padIndex} />
                </View>
            </GestureDetector>
            <View style={tw`w-14 items-center justify-center pr-1.5 pt-1`}>
                <AppText variant="caption" tone="secondary" numberOfLines={1} isCompact>
                    {label}
                </AppText>
                <IconButton
                    icon="trash-outline"
                    iconSize={18}
                    label={`Clear ${kind} lane`}
                    disabled={points.length === 0}
                    onPress={() => editSample(padIndex, (current) => clearEnvelope(current, kind))}
                />
            </View>
        </View>
    );
}
