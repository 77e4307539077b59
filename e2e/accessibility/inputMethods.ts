/** Ways to press a control without touching it. */
import { expect, type Locator } from '@playwright/test';

const MAX_KEY_PRESS_COUNT = 150;

/** Runs in the page. Returns the key that moves the focus towards `target`, or null once there. */
function chooseNavigationKey(target: Element): string | null {
    const focused = document.activeElement ?? document.body;
    if (focused === target) return null;
    const isAhead = focused.compareDocumentPosition(target) & Node.DOCUMENT_POSITION_FOLLOWING;
    const group = target.closest('[role="radiogroup"], [role="tablist"]');
    if (group?.contains(focused)) return isAhead ? 'ArrowRight' : 'ArrowLeft';
    return isAhead ? 'Tab' : 'Shift+Tab';
}

/** Reaches `control` with Tab and the arrow keys alone. */
export async function focusByKeyboard(control: Locator): Promise<void> {
    const handle = await control.evaluateHandle((element) => element);
    for (let pressCount = 0; pressCount < MAX_KEY_PRESS_COUNT; pressCount++) {
        const key = await handle.evaluate(chooseNavigationKey);
        if (key === null) break;
        await control.page().keyboard.press(key);
    }
    await expect(control).toBeFocused();
    await expect(control).toBeInViewport();
    await expect(control).toHaveCSS('outline-style', 'solid');
}

export async function activateByKeyboard(control: Locator): Promise<void> {
    await focusByKeyboard(control);
    await control.page().keyboard.press('Enter');
}

export function activateByBareClick(control: Locator): Promise<void> {
    return control.evaluate((element: HTMLElement) => element.click());
}

/** The events that Chromium sends for a screen reader's default action (simulated_event_util.cc). */
export function activateByDefaultAction(control: Locator): Promise<void> {
    return control.evaluate((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click']) {
            const event = new PointerEvent(type, {
                bubbles: true,
                cancelable: true,
                clientX: x + width / 2,
                clientY: y + height / 2,
                pointerId: 1,
                pointerType: 'mouse',
                isPrimary: true,
                buttons: type.endsWith('up') ? 0 : 1,
                detail: type === 'click' ? 1 : 0,
            });
            element.dispatchEvent(event);
        }
    });
}
