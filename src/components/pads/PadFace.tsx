import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { clampValue } from '@/utils/valueRange';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { PadGlyph, type PadGlyphName } from './PadGlyph';
import { ProgressRing } from './ProgressRing';

/** In points. */
export interface PadSize {
    width: number;
    height: number;
}

interface PadFaceProps extends PadSize {
    padNumber: number;
    name: string;
    glyph: PadGlyphName;
    badge: IconName | null;
    color: string;
    /** Adds the ring. */
    progress?: SharedValue<number>;
}

function getNameFontSize({ width, height }: PadSize): number {
    if (width < 60) return 10;
    return Math.min(width, height) < 120 ? 12 : 14;
}

export function PadFace({ padNumber, name, glyph, badge, color, progress, ...size }: PadFaceProps) {
    const { tw } = useTheme();
    const ringSize = Math.round(clampValue(Math.min(size.width * 0.5, size.height * 0.4), 20, 64));
    const fontSize = getNameFontSize(size);
    const lineHeight = fontSize + 2;
    const lineCount = size.height < 76 ? 1 : 2;

    return (
        <View style={tw`flex-1 items-center justify-center`}>
            {size.width >= 60 && (
                <AppText
                    variant="caption"
                    color={color}
                    allowFontScaling={false}
                    style={tw`absolute left-2 top-1 text-[10px]`}>
                    {padNumber}
                </AppText>
            )}
            {badge && (
                <View style={tw`absolute right-1.5 top-1.5`}>
                    <Icon name={badge} size={13} color={color} />
                </View>
            )}
            <View
                style={[
                    tw`items-center justify-center`,
                    { width: ringSize, height: ringSize, marginTop: (lineCount - 1) * lineHeight },
                ]}>
                {progress && (
                    <View style={tw`absolute`}>
                        <ProgressRing size={ringSize} color={color} progress={progress} />
                    </View>
                )}
                <PadGlyph name={glyph} size={Math.round(ringSize * 0.56)} color={color} />
            </View>
            <AppText
                variant="caption"
                color={color}
                numberOfLines={lineCount}
                isCompact
                style={[
                    tw`max-w-full px-1 text-center`,
                    { fontSize, lineHeight, minHeight: lineCount * lineHeight },
                    { marginTop: Math.min(8, Math.floor(size.height / 24)) },
                ]}>
                {name}
            </AppText>
        </View>
    );
}
