import { AppText } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';

interface MarkedSegmentProps extends TouchableProps {
    text: string;
    textColor: string;
    /** The colour of the dot that says "holds steps", or null for no dot. */
    markerColor: string | null;
}

/** A segment of the variation and page selectors. `children` is its selection highlight. */
export function MarkedSegment({
    text,
    textColor,
    markerColor,
    children,
    ...touchableProps
}: MarkedSegmentProps) {
    const { tw } = useTheme();
    return (
        <Touchable
            role="radio"
            style={tw`h-11 w-11 items-center justify-center rounded-full`}
            {...touchableProps}>
            {children}
            <AppText variant="label" color={textColor} isCompact>
                {text}
            </AppText>
            {markerColor !== null && (
                <View
                    style={[
                        tw`absolute bottom-2 h-1 w-1 rounded-full`,
                        { backgroundColor: markerColor },
                    ]}
                />
            )}
        </Touchable>
    );
}
