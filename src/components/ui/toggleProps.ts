/** Marks a button as a toggle. Browsers read `aria-pressed`; phones read `accessibilityState`. */
export function createToggleProps(isOn: boolean | undefined) {
    if (isOn === undefined) return null;
    return { 'aria-pressed': isOn, accessibilityState: { selected: isOn } };
}
