/** The props that VoiceOver and TalkBack receive. The browser tests cover the web's. */
import { createAdjustableProps } from '@/components/ui/adjustableProps';
import { expect, jest, test } from '@jest/globals';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const OPTIONS = { label: 'Gain', valueText: '+3.0 dB', fraction: 0.5625, onAdjust: () => {} };

function performAction(props: ViewProps, actionName: string): void {
    expect(props.accessibilityActions?.map(({ name }) => name)).toContain(actionName);
    props.onAccessibilityAction?.({ nativeEvent: { actionName } } as AccessibilityActionEvent);
}

test('a control is adjustable, with an integer position and a spoken value', () => {
    const props = createAdjustableProps(OPTIONS);

    expect(props.role).toBeUndefined();
    expect(props).toMatchObject({
        accessible: true,
        accessibilityRole: 'adjustable',
        'aria-valuenow': 56,
        'aria-valuetext': '+3.0 dB',
    });
});

test.each([
    ['increment', 1],
    ['decrement', -1],
    ['pageUp', 10],
    ['pageDown', -10],
])('the %s action adjusts by %i steps', (actionName, stepCount) => {
    const onAdjust = jest.fn();

    performAction(createAdjustableProps({ ...OPTIONS, onAdjust }), actionName);

    expect(onAdjust.mock.calls).toEqual([[stepCount]]);
});

test('the reset action calls onReset', () => {
    const onReset = jest.fn();

    performAction(createAdjustableProps({ ...OPTIONS, onReset }), 'reset');

    expect(onReset).toHaveBeenCalledTimes(1);
});
