import { useTheme } from '@/hooks/useTheme';
import Ionicons from '@expo/vector-icons/Ionicons';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: string;
}

/** A decorative glyph. The control around it carries the accessible name. */
export function Icon({ name, size = 24, color }: IconProps) {
    const { colors } = useTheme();
    return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.primary} />;
}
