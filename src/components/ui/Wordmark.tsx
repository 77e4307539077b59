import { LOGO_PATHS, LOGO_VIEW_BOX } from '@/constants/logo';
import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from './AppText';

export function Logo({ size }: { size: number }) {
    const { colors } = useTheme();
    return (
        <Svg aria-hidden width={size} height={size} viewBox={LOGO_VIEW_BOX}>
            <Path d={LOGO_PATHS.stem} fill={colors.primary} />
            <Path d={LOGO_PATHS.bowl} fill={colors.accent} />
        </Svg>
    );
}

/** `size` is the height of the logo, in points. */
export function Wordmark({ size = 24 }: { size?: number }) {
    const { tw } = useTheme();
    return (
        <View style={[tw`flex-row items-center`, { gap: size * 0.15 }]}>
            <Logo size={size} />
            <AppText
                weight="bold"
                allowFontScaling={false}
                style={{ fontSize: size, lineHeight: size * 1.25, letterSpacing: size * -0.04 }}>
                Beatslate
            </AppText>
        </View>
    );
}
