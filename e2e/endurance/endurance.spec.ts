/** ENDURANCE_ACTIONS and ENDURANCE_SEED set the length and the seed of the run. */
import { BUILT_IN_SCENES } from '@content/factory';
import type { Page } from '@playwright/test';
import type { AppDriver } from '../support/AppDriver';
import { showEditor } from '../support/editor';
import { test as appTest, expect } from '../support/fixtures';
import { installToneMicrophone } from '../support/microphone';
import { unmountHiddenTabs } from '../support/tabs';
import { launchUnbufferedChromium } from '../support/unbufferedChromium';
import { getPressCount, installEngineSpy, listHeldNotes, readEngineStatus } from './engineSpy';
import { answerFilePickers } from './filePicker';
import { countElements, measureMemoryUsage, type MemoryUsage } from './memoryUsage';
import { RandomUser } from './RandomUser';

const ACTION_COUNT = Number(process.env.ENDURANCE_ACTIONS ?? 300);
const SEED = Number(process.env.ENDURANCE_SEED ?? 1);
const ROUND_COUNT = Math.max(2, Math.ceil(ACTION_COUNT / 1000));
const ACTIONS_PER_CHECK = 10;

/** Over a fresh start. A retained tab adds 200 or more. */
const MAX_ELEMENT_GROWTH = 150;
/** Gesture timers keep a screen for up to 10 s after it unmounts. */
const RELEASE_TIMEOUT_MS = 60_000;
/** Over the first round. */
const MAX_GROWTH: Omit<MemoryUsage, 'elementCount'> = {
    listenerCount: 60,
    objectMegabytes: 2.5,
    codeMegabytes: 8,
    pageBufferMegabytes: 8,
    // Wasm memory never shrinks, so the longest recording or export so far sets these three.
    workletBufferMegabytes: 64,
    workerBufferMegabytes: 64,
    processMegabytes: 160,
};

const test = appTest.extend({
    browser: async ({ launchOptions }, runTests) => {
        const browser = await launchUnbufferedChromium(launchOptions);
        await runTests(browser);
        await browser.close();
    },
});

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
    await unmountHiddenTabs(app.page);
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
    await answerFilePickers(app.page, test.info().outputPath('Tone.wav'));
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
    test.setTimeout(300_000 + ACTION_COUNT * 1000);
    await prepareApp(app);
    const initialElementCount = await countElements(page);
    // Loads CanvasKit, whose memory would otherwise count as growth in a short run.
    await showEditor(app);
    const user = new RandomUser(app, SEED, testInfo.outputPath('actions.log'));
    let firstUsage: MemoryUsage | undefined;

    for (let round = 1; round <= ROUND_COUNT; round++) {
        await app.tap('Play');
        await app.audio.waitForSound();
        // Outside a step, Playwright searches all earlier calls at each call.
        const playbackActionCount = await test.step(`Round ${round}`, () =>
            performActions(page, user, ACTION_COUNT / ROUND_COUNT));

        await reopenFirstScene(app);
        await expect.poll(() => readEngineStatus(page, 'voiceCount')).toBe(0);
        await app.audio.waitForSilence();
        const peak = await app.audio.getOverallPeak();
        expect(peak).toBeLessThanOrEqual(1);

        await expect
            .configure({ soft: true })
            .poll(() => countElements(page), { timeout: RELEASE_TIMEOUT_MS, intervals: [2000] })
            .toBeLessThan(initialElementCount + MAX_ELEMENT_GROWTH);
        const usage = await measureMemoryUsage(browser, page);
        console.log(JSON.stringify({ round, playbackActionCount, peak, ...usage }));
        firstUsage ??= usage;
        for (const [name, maxGrowth] of Object.entries(MAX_GROWTH)) {
            expect.soft(usage[name] - firstUsage[name], name).toBeLessThan(maxGrowth);
        }
    }

    expect(await getPressCount(page)).toBeGreaterThan(0);
    await app.tap('Play');
    await app.audio.waitForSound();
});
