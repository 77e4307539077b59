/** ENDURANCE_ACTIONS and ENDURANCE_SEED set the length and the seed of the run. */
import { BUILT_IN_SCENES } from '@content/factory';
import type { Page } from '@playwright/test';
import { createSine, encodeWav } from '../../test/support/signals';
import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { installToneMicrophone } from '../support/microphone';
import { getPressCount, installEngineSpy, listHeldNotes, readEngineStatus } from './engineSpy';
import { measureMemoryUsage, type MemoryUsage } from './memoryUsage';
import { RandomUser } from './RandomUser';

const ACTION_COUNT = Number(process.env.ENDURANCE_ACTIONS ?? 300);
const SEED = Number(process.env.ENDURANCE_SEED ?? 1);
const ROUND_COUNT = Math.max(2, Math.ceil(ACTION_COUNT / 1000));
const ACTIONS_PER_CHECK = 10;

/** Over a fresh start. A leaked screen adds about 600 nodes. */
const MAX_NODE_GROWTH = 500;
/** Gesture timers keep a screen for up to 10 s after it unmounts. */
const NODE_RELEASE_TIMEOUT_MS = 40_000;
/** From the first round to the last. Code that is compiled on first use accounts for some. */
const MAX_GROWTH = { heapMegabytes: 15, listenerCount: 100, residentMegabytes: 200 };

installToneMicrophone();

async function returnToTabs(app: AppDriver) {
    const exits = app.page.getByRole('button', { name: /^(Close|Back|Cancel|OK)$/ });
    await expect(async () => {
        if ((await exits.count()) > 0) await exits.last().tap({ timeout: 5000 });
        expect(await exits.count()).toBe(0);
    }).toPass({ intervals: [200], timeout: 60_000 });
}

/** Brings the app to the same state after each round, so that its memory can be compared. */
async function reopenFirstScene(app: AppDriver) {
    await app.page.setViewportSize({ width: 390, height: 844 });
    await returnToTabs(app);
    await app.touch.tap(app.page.getByRole('navigation').getByRole('tab', { name: 'Pads' }));
    await app.tap('Scene menu');
    await app.touch.tap(app.page.getByLabel(`Open ${BUILT_IN_SCENES[0].name}`).first());
    await expect(async () => {
        if (await app.getButton('Discard changes').isVisible()) await app.tap('Discard changes');
        await expect(app.page).toHaveURL('/', { timeout: 500 });
    }).toPass({ timeout: 60_000 });
    await app.waitForSounds();
}

/** Returns how many of the actions happened during playback, sampled at each check. */
async function performActions(page: Page, user: RandomUser, actionCount: number): Promise<number> {
    let playbackActionCount = 0;
    for (let count = 1; count <= actionCount; count++) {
        await user.performAction();
        if (count % ACTIONS_PER_CHECK !== 0) continue;
        await expect.poll(() => listHeldNotes(page)).toEqual([]);
        if (await readEngineStatus(page, 'isPlaying')) playbackActionCount += ACTIONS_PER_CHECK;
    }
    return playbackActionCount;
}

async function prepareApp(app: AppDriver) {
    const buffer = encodeWav([createSine({ frequency: 220, seconds: 2, amplitude: 0.3 })]);
    app.page.on('filechooser', (chooser) =>
        chooser.setFiles({ name: 'Tone.wav', mimeType: 'audio/wav', buffer }),
    );
    await installEngineSpy(app.page);
    await app.open();
    // A pinch would zoom the page, which moves every later touch off its target.
    await app.page.addStyleTag({ content: 'html { touch-action: pan-x pan-y }' });
}

test('random actions cause no error, stuck voice, non-finite sample or memory growth', async ({
    app,
    page,
    browser,
}, testInfo) => {
    test.setTimeout(180_000 + ACTION_COUNT * 1000);
    await prepareApp(app);
    const countNodes = async () => (await measureMemoryUsage(browser, page)).nodeCount;
    const maxNodeCount = (await countNodes()) + MAX_NODE_GROWTH;
    const user = new RandomUser(app, SEED, testInfo.outputPath('actions.log'));
    const usages: MemoryUsage[] = [];
    await app.tap('Play');

    for (let round = 1; round <= ROUND_COUNT; round++) {
        const playbackActionCount = await performActions(page, user, ACTION_COUNT / ROUND_COUNT);

        await reopenFirstScene(app);
        await expect.poll(() => readEngineStatus(page, 'voiceCount')).toBe(0);
        await app.audio.waitForSilence();
        const peak = await app.audio.getOverallPeak();
        expect(peak).toBeLessThanOrEqual(1);
        await expect
            .configure({ soft: true })
            .poll(countNodes, { timeout: NODE_RELEASE_TIMEOUT_MS, intervals: [2000] })
            .toBeLessThan(maxNodeCount);
        usages.push(await measureMemoryUsage(browser, page));
        console.log(JSON.stringify({ round, playbackActionCount, peak, ...usages.at(-1) }));

        await app.tap('Play');
        await app.audio.waitForSound();
    }

    expect(await getPressCount(page)).toBeGreaterThan(0);
    for (const [name, maxGrowth] of Object.entries(MAX_GROWTH)) {
        expect.soft(usages.at(-1)[name] - usages[0][name], name).toBeLessThan(maxGrowth);
    }
});
