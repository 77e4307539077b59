import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { PAD_COLORS, type PadColor } from '@/music/pad';
import { View } from 'react-native';

interface PadColorPickerProps {
    value: PadColor;
    onChange: (color: PadColor) => void;
}

export function PadColorPicker({ value, onChange }: PadColorPickerProps) {
    const { tw, padColors } = useTheme();
    return (
        <View role="radiogroup" aria-label="Colour" style={tw`flex-row flex-wrap px-3`}>
            {PAD_COLORS.map((color) => (
                <Touchable
                    key={color}
                    role="radio"
                    aria-label={color}
                    aria-checked={color === value}
                    onPress={() => onChange(color)}
                    style={tw`h-12 w-[16.6%] items-center justify-center rounded-full`}>
                    <View
                        style={[
                            tw`h-9 w-9 items-center justify-center rounded-full`,
                            { backgroundColor: padColors[color].lit },
                        ]}>
                        {color === value && (
                            <Icon name="checkmark" size={20} color={padColors[color].onLit} />
                        )}
                    </View>
                </Touchable>
            ))}
        </View>
    );
}
