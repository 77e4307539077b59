import { AppText } from '@/components/ui/AppText';
import { PIANO_COLORS, type PadPalette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { formatNote } from '@/music/sequencer/notes';
import { createActivationProps } from '@/utils/inputProps';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import type { PianoKeyLayout } from './pianoLayout';

interface PianoKeyProps {
    layout: PianoKeyLayout;
    palette: PadPalette;
    hasLabel: boolean;
    notesByHolder: SharedValue<Record<string, number | undefined>>;
    onActivate: () => void;
}

function convertToDimension(fraction: number) {
    return `${fraction * 100}%` as const;
}

/** The piano handles touches; the key handles screen readers and Enter. */
export function PianoKey({ layout, palette, hasLabel, notesByHolder, onActivate }: PianoKeyProps) {
    const { tw, scheme } = useTheme();
    const { note, playedNote, isBlack } = layout;
    const isLocked = note !== playedNote;
    const keyColors = PIANO_COLORS[scheme][isBlack ? 'black' : 'white'];
    const heldStyle = useAnimatedStyle(() => ({
        opacity: Object.values(notesByHolder.get()).includes(note) ? 1 : 0,
    }));
    return (
        <View
            accessible
            role="button"
            aria-label={`Key ${formatNote(note)}${isLocked ? `, plays ${formatNote(playedNote)}` : ''}`}
            {...createActivationProps(onActivate)}
            style={[
                tw`absolute rounded-b-xl`,
                isBlack ? tw`z-10 bg-ground px-[3px] pb-[3px]` : tw`px-[1.5px] pb-1.5`,
                {
                    left: convertToDimension(layout.left),
                    top: convertToDimension(layout.top),
                    width: convertToDimension(layout.width),
                    height: convertToDimension(layout.height),
                },
            ]}>
            <View
                style={[
                    tw`flex-1 items-center justify-end overflow-hidden rounded-b-[9px] rounded-t pb-1.5`,
                    { backgroundColor: isLocked ? keyColors.locked : keyColors.fill },
                ]}>
                {hasLabel && (
                    <AppText
                        variant="caption"
                        color={keyColors.text}
                        numberOfLines={1}
                        allowFontScaling={false}>
                        {formatNote(note)}
                    </AppText>
                )}
                {!isLocked && (
                    <View
                        style={[
                            tw`mt-0.5 h-1 w-1/2 rounded-full`,
                            { backgroundColor: palette.lit },
                        ]}
                    />
                )}
                <Animated.View
                    style={[tw`absolute inset-0`, { backgroundColor: palette.lit }, heldStyle]}
                />
            </View>
        </View>
    );
}
