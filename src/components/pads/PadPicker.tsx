import { AppText } from '@/components/ui/AppText';
import { createToggleProps } from '@/components/ui/toggleProps';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { getPadName } from '@/music/pad';
import { PAD_INDEXES } from '@/music/padMask';
import { useScene } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';

interface PadPickerProps {
    /** Begins each button's name: "Copy to" gives "Copy to pad 3, Clap". */
    actionLabel: string;
    /** Makes the buttons toggles. */
    selectedIndexes?: number[];
    disabledIndexes?: number[];
    onPick: (padIndex: number) => void;
}

function PadChoice({
    padIndex,
    actionLabel,
    selectedIndexes,
    disabledIndexes,
    onPick,
}: PadPickerProps & { padIndex: number }) {
    const { tw, colors, padColors } = useTheme();
    const pad = useScene((scene) => scene.pads[padIndex]);
    const isSelected = selectedIndexes?.includes(padIndex);
    const palette = pad.sample
        ? padColors[pad.color]
        : { lit: colors.primary, onLit: colors.ground, tint: undefined, text: colors.secondary };

    return (
        <Touchable
            aria-label={`${actionLabel} pad ${padIndex + 1}, ${getPadName(pad)}`}
            {...createToggleProps(isSelected)}
            disabled={disabledIndexes?.includes(padIndex)}
            onPress={() => onPick(padIndex)}
            style={tw`h-12 w-1/4 rounded-[14px] p-0.5`}>
            <View
                style={[
                    tw`flex-1 justify-center rounded-xl px-1.5`,
                    !pad.sample && tw`border border-line`,
                    { backgroundColor: isSelected ? palette.lit : palette.tint },
                ]}>
                <AppText
                    variant="caption"
                    color={isSelected ? palette.onLit : palette.text}
                    numberOfLines={1}
                    isCompact
                    style={tw`text-center`}>
                    {pad.sample ? getPadName(pad) : padIndex + 1}
                </AppText>
            </View>
        </Touchable>
    );
}

/** A silent miniature of the pad grid, for choosing the target of an action. */
export function PadPicker(props: PadPickerProps) {
    const { tw } = useTheme();
    return (
        <View role="group" aria-label={props.actionLabel} style={tw`flex-row flex-wrap`}>
            {PAD_INDEXES.map((padIndex) => (
                <PadChoice key={padIndex} padIndex={padIndex} {...props} />
            ))}
        </View>
    );
}
