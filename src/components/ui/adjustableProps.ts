import { createKeyProps } from '@/utils/inputProps';
import { Platform, type ViewProps } from 'react-native';

const PAGE_STEP_COUNT = 10;

const KEY_STEP_COUNTS: Record<string, number | undefined> = {
    ArrowRight: 1,
    ArrowLeft: -1,
    ArrowUp: 1,
    ArrowDown: -1,
    PageUp: PAGE_STEP_COUNT,
    PageDown: -PAGE_STEP_COUNT,
};

/** The first two are a screen reader's swipes. Those with a label are in its actions menu. */
const STEP_ACTIONS = [
    { action: { name: 'increment' }, stepCount: 1 },
    { action: { name: 'decrement' }, stepCount: -1 },
    { action: { name: 'pageUp', label: 'Increase a lot' }, stepCount: PAGE_STEP_COUNT },
    { action: { name: 'pageDown', label: 'Decrease a lot' }, stepCount: -PAGE_STEP_COUNT },
];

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
    /** `stepCount` is signed. */
    onAdjust: (stepCount: number) => void;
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
            ...STEP_ACTIONS.map(({ action }) => action),
            ...(onReset ? [{ name: 'reset', label: 'Reset' }] : []),
        ],
        onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
            const step = STEP_ACTIONS.find(({ action }) => action.name === actionName);
            if (step) onAdjust(step.stepCount);
            else onReset?.();
        },
        ...createKeyProps((key) => {
            const stepCount = KEY_STEP_COUNTS[key];
            if (stepCount) onAdjust(stepCount);
            else if (onReset && RESET_KEYS.includes(key)) onReset();
            else return false;
            return true;
        }),
    };
}
