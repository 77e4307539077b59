import { createKeyProps } from '@/utils/inputProps';
import { Platform, type ViewProps } from 'react-native';

type Axis = 'x' | 'y';

const KEY_ADJUSTMENTS: Record<string, [stepCount: number, axis: Axis] | undefined> = {
    ArrowRight: [1, 'x'],
    ArrowLeft: [-1, 'x'],
    ArrowUp: [1, 'y'],
    ArrowDown: [-1, 'y'],
    PageUp: [10, 'y'],
    PageDown: [-10, 'y'],
};

// iOS derives its adjustable trait only from `accessibilityRole`, and `role` would override that.
const ROLE_PROPS: ViewProps =
    Platform.OS === 'web' ? { role: 'slider' } : { accessibilityRole: 'adjustable' };

const RESET_KEYS = ['Backspace', 'Delete'];

interface AdjustableOptions {
    label: string;
    /** The spoken value, with its unit. */
    valueText: string;
    /** The value's position in its range, from 0 to 1. */
    fraction: number;
    /** `stepCount` is signed. `axis` is that of the arrow key, and 'y' for a screen reader. */
    onAdjust: (stepCount: number, axis: Axis) => void;
    onReset?: () => void;
    disabled?: boolean;
}

/** View props that make a control adjustable by screen reader and arrow keys. */
export function createAdjustableProps({
    label,
    valueText,
    fraction,
    onAdjust,
    onReset,
    disabled = false,
}: AdjustableOptions): ViewProps {
    const valueProps: ViewProps = {
        accessible: true,
        ...ROLE_PROPS,
        'aria-label': label,
        'aria-disabled': disabled,
        // A percentage, because phones accept only integers here.
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(fraction * 100),
        'aria-valuetext': valueText,
    };
    if (disabled) return valueProps;
    return {
        ...valueProps,
        accessibilityActions: [
            { name: 'increment' },
            { name: 'decrement' },
            ...(onReset ? [{ name: 'reset', label: 'Reset' }] : []),
        ],
        onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
            if (actionName === 'reset') onReset?.();
            else onAdjust(actionName === 'increment' ? 1 : -1, 'y');
        },
        ...createKeyProps((key) => {
            const adjustment = KEY_ADJUSTMENTS[key];
            if (adjustment) onAdjust(...adjustment);
            else if (onReset && RESET_KEYS.includes(key)) onReset();
            else return false;
            return true;
        }),
    };
}
