import { AppText } from '@/components/ui/AppText';
import { pointerStyles } from '@/components/ui/pointerStyles';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useTheme } from '@/hooks/useTheme';
import { PAD_INDEXES } from '@/music/padMask';
import { useIsRecordingSteps } from '@/stores/editing/stepRecordingStore';
import { splitIntoGroups } from '@/utils/groups';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { PadButton } from './PadButton';

const PADS_PER_SIDE = 4;
const PAD_ROWS = splitIntoGroups(PAD_INDEXES, PADS_PER_SIDE);
/** In points. Smaller cells get narrower gaps. */
const MIN_REGULAR_CELL_SIZE = 64;

/** Pads write steps on every screen, also on those without the Record steps button. */
function RecordingFrame() {
    const { tw } = useTheme();
    if (!useIsRecordingSteps()) return null;
    return (
        <View
            style={[
                tw`absolute inset-0 items-center rounded-2xl border-2 border-accent`,
                pointerStyles.none,
            ]}>
            <View style={tw`-mt-2 rounded-full bg-accent px-2`}>
                <AppText variant="caption" tone="onAccent" isCompact>
                    Recording steps
                </AppText>
            </View>
        </View>
    );
}

/** The 16 playable pads, filling their parent. */
export function PadGrid({ style }: { style?: StyleProp<ViewStyle> }) {
    const { tw } = useTheme();
    const { width, height, measureProps } = useMeasuredSize();
    const [cellWidth, cellHeight] = [width / PADS_PER_SIDE, height / PADS_PER_SIDE];
    const inset = Math.min(cellWidth, cellHeight) < MIN_REGULAR_CELL_SIZE ? 2 : 4;

    return (
        <View role="group" aria-label="Pads" {...measureProps} style={[tw`flex-1`, style]}>
            {width > 0 &&
                PAD_ROWS.map((padIndexes, rowIndex) => (
                    <View key={rowIndex} style={tw`flex-1 flex-row`}>
                        {padIndexes.map((padIndex) => (
                            <PadButton
                                key={padIndex}
                                padIndex={padIndex}
                                inset={inset}
                                width={Math.max(0, cellWidth - 2 * inset)}
                                height={Math.max(0, cellHeight - 2 * inset)}
                            />
                        ))}
                    </View>
                ))}
            <RecordingFrame />
        </View>
    );
}
