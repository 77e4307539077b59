import { TOUCH_TARGET_SIZE } from '@/constants/theme';
import { expect, test } from '../support/fixtures';
import { inspectRoutes, MICROPHONE_OPTIONS } from './inspectRoutes';

const VIEWPORTS = { portrait: { width: 360, height: 640 }, landscape: { width: 844, height: 390 } };

const BUTTON_SELECTOR =
    ':is([role="button"], [role="radio"], [role="switch"], [role="tab"]):not([inert] *):visible';
const TEXT_SELECTOR = 'div[dir="auto"]:not([inert] *):visible';

/** Runs in the page. */
function listSmallTargets(buttons: Element[], minSize: number): string[] {
    return buttons.flatMap((button) => {
        const { width, height } = button.getBoundingClientRect();
        const isPianoKey = button.ariaLabel?.startsWith('Key ');
        const size = Math.round(isPianoKey ? height : Math.min(width, height));
        return size < minSize ? `${button.ariaLabel} is ${width} x ${height}` : [];
    });
}

/** Runs in the page. Finds text that leaves its control or the window, or wraps inside a word. */
function listTextDefects(texts: Element[]): string[] {
    const findContainer = (element: Element): Element => {
        const parent = element.parentElement ?? document.body;
        const isControl = parent.matches('body, [tabindex][aria-label]');
        return isControl || getComputedStyle(parent).overflow.includes('auto')
            ? parent
            : findContainer(parent);
    };
    const isOverflowing = (text: Element) => {
        const container = findContainer(text);
        const inner = text.getBoundingClientRect();
        const outer = container.getBoundingClientRect();
        const { overflowX, overflowY } = getComputedStyle(container);
        const excessX = Math.max(outer.left - inner.left, inner.right - outer.right);
        const excessY = Math.max(outer.top - inner.top, inner.bottom - outer.bottom);
        return (overflowX !== 'auto' && excessX > 1) || (overflowY !== 'auto' && excessY > 1);
    };
    const hasBrokenWord = (node: Node) =>
        [...(node.nodeValue ?? '').matchAll(/\b[a-z]{2,12}\b/gi)].some((word) => {
            const range = new Range();
            range.setStart(node, word.index);
            range.setEnd(node, word.index + word[0].length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        });
    return texts.flatMap((text) => {
        if (isOverflowing(text)) return `"${text.textContent}" overflows`;
        return [...text.childNodes].some(hasBrokenWord)
            ? `"${text.textContent}" breaks a word`
            : [];
    });
}

test.use(MICROPHONE_OPTIONS);

for (const [orientation, viewport] of Object.entries(VIEWPORTS)) {
    test.describe(`a small phone in ${orientation}`, () => {
        test.use({ viewport });

        test('every button is a full touch target', async ({ app, page }) => {
            const smallTargets = await inspectRoutes(app, () =>
                page.locator(BUTTON_SELECTOR).evaluateAll(listSmallTargets, TOUCH_TARGET_SIZE),
            );

            expect(smallTargets).toEqual([]);
        });

        test('text at 200% fits on every route', async ({ app, page }) => {
            const session = await page.context().newCDPSession(page);
            await session.send('Page.enable');
            await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

            const defects = await inspectRoutes(app, () =>
                page.locator(TEXT_SELECTOR).evaluateAll(listTextDefects),
            );

            expect(defects).toEqual([]);
            await expect(page.getByText('Save your scenes')).toHaveCSS('font-size', '32px');
        });
    });
}
