import type { Pad } from '@/music/pad';
import { expect } from '@playwright/test';
import { createTestScene } from '../../test/support/testScenes';
import type { AppDriver } from './AppDriver';
import { getSlider } from './mixing';
import { openTestScene } from './scenes';
import { locatePoint, type Point } from './Touchscreen';

export async function expectSliderValue(app: AppDriver, name: string, value: string | RegExp) {
    await expect(getSlider(app, name)).toHaveAttribute('aria-valuetext', value);
}

export function locateOnWaveform(app: AppDriver, xFraction: number): Promise<Point> {
    return locatePoint(app.page.getByRole('group', { name: 'Waveform' }), xFraction);
}

export async function showEditor(app: AppDriver): Promise<void> {
    await app.tap('Editor');
    await expect(app.page.getByText(/^Peak /)).toBeVisible();
    // Skia's start blocks the page, which could stretch a tap into a hold.
    await app.page.getByRole('group', { name: 'Waveform' }).locator('canvas').waitFor();
}

export async function openPadsInEditor(app: AppDriver, ...pads: Partial<Pad>[]): Promise<void> {
    await openTestScene(app, createTestScene(pads));
    await showEditor(app);
}
