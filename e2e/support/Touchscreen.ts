import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';
import { setTimeout } from 'node:timers/promises';

export interface Point {
    x: number;
    y: number;
}

export type TouchTarget = Locator | Point;

/**
 * The page position at a fraction of an element's box, once the element is in view, has stopped
 * moving and is not covered.
 */
export async function locatePoint(locator: Locator, xFraction = 0.5, yFraction = 0.5) {
    let point: Point = { x: 0, y: 0 };
    await expect(async () => {
        await locator.scrollIntoViewIfNeeded();
        point = await locator.evaluate(findExposedPoint, { xFraction, yFraction });
    }).toPass({ timeout: 30_000, intervals: [50] });
    return point;
}

/** Runs in the page. Playwright's own hit test sends input, which would lift held fingers. */
function findExposedPoint(element: Element, fractions: { xFraction: number; yFraction: number }) {
    const box = element.getBoundingClientRect();
    const x = box.x + box.width * fractions.xFraction;
    const y = box.y + box.height * fractions.yFraction;
    const topElement = document.elementFromPoint(x, y);
    if (!topElement || !(element.contains(topElement) || topElement.contains(element))) {
        throw new Error(`(${x}, ${y}) is covered by ${topElement?.outerHTML.slice(0, 200)}`);
    }
    if (element.ariaDisabled === 'true') throw new Error('The element is disabled');
    return { x, y };
}

async function resolveTarget(target: TouchTarget): Promise<Point> {
    return 'x' in target ? target : locatePoint(target);
}

/** Real multi-touch input. Playwright's own touchscreen has one finger and can only tap. */
export class Touchscreen {
    private readonly pointsByFingerId = new Map<number, Point>();

    private constructor(private readonly session: CDPSession) {}

    static async attach(page: Page): Promise<Touchscreen> {
        return new Touchscreen(await page.context().newCDPSession(page));
    }

    async press(target: TouchTarget, fingerId = 0): Promise<void> {
        this.pointsByFingerId.set(fingerId, await resolveTarget(target));
        await this.dispatchEvent('touchStart', [...this.pointsByFingerId.keys()]);
    }

    async move(destination: Point, { fingerId = 0, stepCount = 6 } = {}): Promise<void> {
        const origin = this.getPoint(fingerId);
        for (let step = 1; step <= stepCount; step++) {
            this.pointsByFingerId.set(fingerId, {
                x: origin.x + ((destination.x - origin.x) * step) / stepCount,
                y: origin.y + ((destination.y - origin.y) * step) / stepCount,
            });
            await this.dispatchEvent('touchMove', [...this.pointsByFingerId.keys()]);
        }
    }

    async release(fingerId = 0): Promise<void> {
        const dispatched = this.dispatchEvent('touchEnd', [fingerId]);
        this.pointsByFingerId.delete(fingerId);
        await dispatched;
    }

    /** What the system does when it takes over every touch. */
    async cancel(): Promise<void> {
        this.pointsByFingerId.clear();
        await this.dispatchEvent('touchCancel', []);
    }

    /** Taps the targets at the same instant, with fingers that are not already down. */
    async tap(...targets: TouchTarget[]): Promise<void> {
        const points: Point[] = [];
        for (const target of targets) points.push(await resolveTarget(target));
        const firstFingerId = Math.max(-1, ...this.pointsByFingerId.keys()) + 1;
        points.forEach((point, index) => this.pointsByFingerId.set(firstFingerId + index, point));
        // Awaiting the press first would turn a tap into a long press on a loaded machine.
        await Promise.all([
            this.dispatchEvent('touchStart', [...this.pointsByFingerId.keys()]),
            ...points.map((_, index) => this.release(firstFingerId + index)),
        ]);
    }

    /** The events carry exact timestamps, as a touchscreen's do, however late they are delivered. */
    async tapAtIntervals(target: TouchTarget, { tapCount = 2, intervalMs = 500 }): Promise<void> {
        const touchPoints = [await resolveTarget(target)];
        const startTimeMs = Date.now();
        for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) {
            const timestamp = (startTimeMs + tapIndex * intervalMs) / 1000;
            await setTimeout(Math.max(0, timestamp * 1000 - Date.now()));
            for (const type of ['touchStart', 'touchEnd'] as const) {
                await this.session.send('Input.dispatchTouchEvent', {
                    type,
                    touchPoints,
                    timestamp,
                });
            }
        }
    }

    async drag(origin: TouchTarget, { deltaX = 0, deltaY = 0, stepCount = 6 }): Promise<void> {
        const { x, y } = await resolveTarget(origin);
        await this.press({ x, y });
        await this.move({ x: x + deltaX, y: y + deltaY }, { stepCount });
        await this.release();
    }

    private getPoint(fingerId: number): Point {
        const point = this.pointsByFingerId.get(fingerId);
        if (!point) throw new Error(`fingerId ${fingerId} is not down`);
        return point;
    }

    private async dispatchEvent(
        type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
        fingerIds: number[],
    ): Promise<void> {
        const touchPoints = fingerIds.map((id) => ({ id, ...this.getPoint(id) }));
        await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
}
