import { createRandom } from '@content/random';
import { appendFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import type { AppDriver } from '../support/AppDriver';
import type { Point } from '../support/Touchscreen';
import { findTargets, type Target, type TargetQuery } from './findTargets';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox', 'slider', 'group'];
const ANY_CONTROL = CONTROL_ROLES.map((role) => `[role="${role}"]`).join();
const INSTRUMENT = '[role="button"][aria-label^="Pad "], [aria-label="Piano"]';
const ADJUSTABLE = '[role="slider"], [role="group"], [aria-label^="Step "]';
const EXIT = selectLabels('Close', 'Back', 'Cancel', 'OK');

const PHONE_VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 360, height: 640 },
    { width: 844, height: 390 },
];
/** The tablet comes up less often, because it is slow to draw without a GPU. */
const VIEWPORTS = [...PHONE_VIEWPORTS, ...PHONE_VIEWPORTS, { width: 800, height: 1280 }];
const PICK_COUNT = 8;
const MAX_FINGER_COUNT = 5;
const MAX_DRAG_DISTANCE = 160;
const LONG_PRESS_MS = 550;
const TARGET_TIMEOUT_MS = 30_000;
/** Above the ids that any other action uses. */
const HOLDING_FINGER_ID = 8;

function selectLabels(...labels: string[]): string {
    return labels.map((label) => `[aria-label="${label}"]`).join();
}

type GestureName =
    'tap' | 'doubleTap' | 'chord' | 'longPress' | 'drag' | 'multiDrag' | 'hold' | 'resize';

/** A gesture goes to any control when nothing that matches its selector is showing. */
const ACTIONS: [weight: number, gesture: GestureName, selector: string][] = [
    [36, 'tap', ANY_CONTROL],
    [8, 'tap', '[role="navigation"] [role="tab"]'],
    [6, 'tap', EXIT],
    [6, 'tap', selectLabels('Undo', 'Redo')],
    [2, 'tap', selectLabels('Scene menu', 'Keyboard')],
    [14, 'tap', selectLabels('Play')],
    [3, 'doubleTap', ANY_CONTROL],
    [8, 'chord', INSTRUMENT],
    [2, 'chord', ANY_CONTROL],
    [2, 'longPress', ANY_CONTROL],
    [6, 'drag', ADJUSTABLE],
    [3, 'drag', ANY_CONTROL],
    [2, 'multiDrag', ADJUSTABLE],
    [4, 'hold', INSTRUMENT],
    [1, 'resize', ANY_CONTROL],
];
const WEIGHTED_ACTIONS = ACTIONS.flatMap(([weight, gesture, selector]) =>
    Array.from({ length: weight }, () => ({ gesture, selector })),
);

/** Touches whatever is on screen. A seed fixes the choices; what they land on depends on timing. */
export class RandomUser {
    private readonly random: () => number;

    constructor(
        private readonly app: AppDriver,
        seed: number,
        /** Gets one line for each action: its route, gesture and first target. */
        private readonly logPath: string,
    ) {
        this.random = createRandom(seed);
    }

    /** Leaves no finger down. */
    async performAction(actions = WEIGHTED_ACTIONS): Promise<void> {
        const { page } = this.app;
        const { gesture, selector } = this.pickFrom(actions);
        const targets = await this.waitForTargets(selector);
        appendFileSync(
            this.logPath,
            `${new URL(page.url()).pathname} ${gesture} ${targets[0].label}\n`,
        );
        await this.performGesture(gesture, targets);
    }

    private async performGesture(gesture: GestureName, targets: Target[]): Promise<unknown> {
        const { page, touch } = this.app;
        const fingerCount = 2 + Math.floor(this.random() * (MAX_FINGER_COUNT - 1));
        const points = targets.slice(0, fingerCount).map(({ x, y }) => ({ x, y }));
        switch (gesture) {
            case 'tap':
                return touch.tap(points[0]);
            case 'doubleTap':
                await touch.tap(points[0]);
                return touch.tap(points[0]);
            case 'chord':
                return touch.tap(...points);
            case 'longPress':
                await touch.press(points[0]);
                await setTimeout(LONG_PRESS_MS);
                return touch.release();
            case 'drag':
                return this.dragFingers(points.slice(0, 1));
            case 'multiDrag':
                return this.dragFingers(points);
            case 'hold':
                await touch.press(points[0], HOLDING_FINGER_ID);
                await this.performAction(
                    WEIGHTED_ACTIONS.filter((action) => action.gesture !== 'hold'),
                );
                return this.random() < 0.25 ? touch.cancel() : touch.release(HOLDING_FINGER_ID);
            case 'resize':
                return page.setViewportSize(this.pickFrom(VIEWPORTS));
        }
    }

    private async dragFingers(origins: Point[]): Promise<void> {
        const { touch } = this.app;
        const shift = (value: number) =>
            Math.max(0, value + (2 * this.random() - 1) * MAX_DRAG_DISTANCE);
        await Promise.all(origins.map((origin, fingerId) => touch.press(origin, fingerId)));
        await Promise.all(
            origins.map(({ x, y }, fingerId) =>
                touch.move({ x: shift(x), y: shift(y) }, { fingerId, stepCount: 3 }),
            ),
        );
        await Promise.all(origins.map((_, fingerId) => touch.release(fingerId)));
    }

    /** Fails on a screen that offers nothing to touch. */
    private async waitForTargets(selector: string): Promise<Target[]> {
        const endTimeMs = Date.now() + TARGET_TIMEOUT_MS;
        while (Date.now() < endTimeMs) {
            const query: TargetQuery = {
                selectors: [selector, ANY_CONTROL],
                picks: Array.from({ length: PICK_COUNT }, () => [
                    this.random(),
                    this.random(),
                    this.random(),
                ]),
            };
            const targets = await this.app.page.evaluate(findTargets, query);
            if (targets.length > 0) return targets;
        }
        throw new Error(`${this.app.page.url()} shows no control`);
    }

    private pickFrom<T>(values: T[]): T {
        return values[Math.floor(this.random() * values.length)];
    }
}
