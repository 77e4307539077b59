import { expect, jest, test } from '@jest/globals';
import { listFilePaths } from '../support/testServices';
import { createDevice, launchApp, launchAppOnFullDisk, type TestApp } from './testApp';

async function advanceTime(app: TestApp, durationMs: number): Promise<void> {
    jest.advanceTimersByTime(durationMs);
    // A read waits for the write that the timer began.
    await app.readDraft();
}

async function launchAndEdit(device: ReturnType<typeof createDevice>): Promise<TestApp> {
    const app = await launchApp(device);
    await app.openNewScene();
    app.setBpm(99);
    await advanceTime(app, 2000);
    return app;
}

test('the full version recovers edits after a kill, as unsaved', async () => {
    const device = createDevice({ isOwned: true });
    await launchAndEdit(device);
    const app = await launchApp(device);
    expect([app.getScene().bpm, app.hasUnsavedEdits()]).toEqual([99, true]);
});

test('a kill during a long gesture loses less than two seconds of it', async () => {
    const device = createDevice({ isOwned: true });
    const app = await launchApp(device);
    for (let bpm = 180; bpm <= 200; bpm++) {
        app.setBpm(bpm);
        await advanceTime(app, 200);
    }
    expect((await launchApp(device)).getScene().bpm).toBeGreaterThan(190);
});

test('the demo keeps no draft', async () => {
    const device = createDevice({ isOwned: false });
    await launchAndEdit(device);
    expect(listFilePaths(device.rootDirectory)).toEqual([]);
});

test('upgrading protects the edits that were made in the demo', async () => {
    const app = await launchAndEdit(createDevice({ isOwned: false }));
    await app.purchaseFullEdition();
    await advanceTime(app, 2000);
    expect(await app.readDraft()).toMatchObject({ bpm: 99 });
});

test('losing the entitlement keeps the draft', async () => {
    const device = createDevice({ isOwned: true });
    await launchAndEdit(device);
    device.store.isFull.mockResolvedValue(false);
    await advanceTime(await launchApp(device), 2000);
    expect((await launchApp(device)).getScene().bpm).toBe(99);
});

test.each(['saveScene', 'openNewScene'] as const)('%s removes the draft at once', async (name) => {
    const app = await launchAndEdit(createDevice({ isOwned: true }));
    await app[name]();
    expect(await app.readDraft()).toBeNull();
});

test('a draft that cannot be written is reported once', async () => {
    const device = createDevice({ isOwned: true });
    const app = await launchAppOnFullDisk(device);
    app.setBpm(99);
    await app.syncDraft();
    await app.syncDraft();
    expect(app.user.showNotice.mock.calls).toEqual([
        [expect.stringContaining('Storage is full'), { isError: true }],
    ]);
});
