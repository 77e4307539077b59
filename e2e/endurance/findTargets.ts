import type { Point } from '../support/Touchscreen';

export interface Target extends Point {
    label: string;
}

export interface TargetQuery {
    /** CSS selectors. The first that matches an exposed control is used. */
    selectors: string[];
    /** Each picks a control and a point in it. All three fractions are from 0 to 1. */
    picks: [control: number, x: number, y: number][];
}

/** Runs in the page. Returns a target for each pick whose point a finger can reach. */
export function findTargets({ selectors, picks }: TargetQuery): Target[] {
    const dialog = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
    for (const selector of selectors) {
        const controls = [...(dialog ?? document).querySelectorAll(selector)]
            .map((element) => ({ element, box: element.getBoundingClientRect() }))
            .filter(({ box }) => box.right > 0 && box.left < innerWidth)
            .filter(({ box }) => box.bottom > 0 && box.top < innerHeight);
        if (controls.length === 0) continue;
        const targets = picks.flatMap(([controlFraction, xFraction, yFraction]) => {
            const { element, box } = controls[Math.floor(controlFraction * controls.length)];
            const [x, y] = [box.x + box.width * xFraction, box.y + box.height * yFraction];
            const topElement = document.elementFromPoint(x, y);
            // Keys and steps pass their touches to the group that contains them.
            const isExposed = element.contains(topElement) || topElement?.contains(element);
            return isExposed ? { x, y, label: element.ariaLabel ?? element.textContent } : [];
        });
        if (targets.length > 0) return targets;
    }
    return [];
}
