import { useTheme } from '@/hooks/useTheme';

/**
 * Themes the scroll bars and the focus ring. A button's ring is inset, so that no scroll view
 * clips it, and has two tones, so that it shows on any fill.
 */
export function DocumentStyle() {
    const { colors, scheme } = useTheme();
    return (
        <style>{`
            :root { color-scheme: ${scheme}; scrollbar-color: ${colors.line} transparent; }
            :focus-visible { outline: 2px solid ${colors.primary}; outline-offset: -2px; }
            [role='slider']:focus-visible { outline-offset: 0; }
            :is([role='button'], [role='radio'], [role='switch'], [role='tab']):focus-visible::after {
                content: '';
                position: absolute;
                inset: 0;
                border-radius: inherit;
                box-shadow: inset 0 0 0 2px ${colors.primary}, inset 0 0 0 4px ${colors.ground};
                pointer-events: none;
            }
        `}</style>
    );
}
