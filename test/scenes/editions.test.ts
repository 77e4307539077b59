import { describe, expect, test } from '@jest/globals';
import { readFileSync } from 'node:fs';
import { setImmediate } from 'node:timers/promises';
import { VERSION_1_PATH } from '../support/sceneFiles';
import { listFilePaths } from '../support/testServices';
import { createDevice, launchApp } from './testApp';

const GATED_ACTIONS = ['saveScene', 'saveSceneAs', 'duplicateScene', 'exportScene'] as const;

describe.each(GATED_ACTIONS)('%s in the demo', (actionName) => {
    test('opens the upgrade sheet and writes nothing', async () => {
        const device = createDevice({ isOwned: false });
        const app = await launchApp(device);
        const result = app[actionName](app.getScene());
        expect(app.user.navigate).toHaveBeenCalledWith('/upgrade');
        app.settleGatedAction();
        expect(await result).toBe(false);
        expect(listFilePaths(device.rootDirectory)).toEqual([]);
    });

    test('carries on after a purchase', async () => {
        const app = await launchApp(createDevice({ isOwned: false }));
        await app.importBytes(readFileSync(VERSION_1_PATH));
        await app.openScene(app.listScenes()[0].id);
        const result = app[actionName](app.getScene());
        await app.purchaseFullEdition();
        app.settleGatedAction();
        expect(await result).toBe(true);
    });
});

test('only the later of two gated requests carries on', async () => {
    const app = await launchApp(createDevice({ isOwned: false }));
    const results = [app.requireFullEdition('saveScene'), app.requireFullEdition('saveScene')];
    await app.purchaseFullEdition();
    app.settleGatedAction();
    expect(await Promise.all(results)).toEqual([false, true]);
});

test.each(['cancelled', 'pending'] as const)('a %s purchase leaves the demo', async (outcome) => {
    const device = createDevice({ isOwned: false });
    device.store.purchase.mockResolvedValue(outcome);
    const app = await launchApp(device);
    expect(await app.purchaseFullEdition()).toMatchObject({ isError: false });
    expect(app.getIsFullEdition()).toBe(false);
});

test('a failed purchase is reported and leaves the demo', async () => {
    const device = createDevice({ isOwned: false });
    device.store.purchase.mockRejectedValue(new Error('Billing is unavailable'));
    const app = await launchApp(device);
    expect(await app.purchaseFullEdition()).toMatchObject({ isError: true });
    expect(app.getIsFullEdition()).toBe(false);
});

test('a purchase that the store approves later unlocks the full version', async () => {
    const device = createDevice({ isOwned: false });
    const app = await launchApp(device);
    device.store.isFull.mockResolvedValue(true);
    const [notifyChange] = device.store.subscribeToChanges.mock.calls[0];
    notifyChange();
    await setImmediate();
    expect(app.getIsFullEdition()).toBe(true);
});

test('restoring finds an earlier purchase', async () => {
    const device = createDevice({ isOwned: false });
    device.store.restore.mockResolvedValue(true);
    const app = await launchApp(device);
    await app.restoreFullEdition();
    expect(app.getIsFullEdition()).toBe(true);
});

test.each([true, false])('an unreachable store leaves the cached value %s', async (isOwned) => {
    const device = createDevice({ isOwned });
    await launchApp(device);
    const cachedEntitlement = device.preferences.getString('entitlement');
    expect(JSON.parse(cachedEntitlement!)).toEqual({
        full: isOwned,
        checkedAt: expect.any(String),
    });

    device.store.isFull.mockRejectedValue(new Error('Offline'));
    expect((await launchApp(device)).getIsFullEdition()).toBe(isOwned);
    expect(device.preferences.getString('entitlement')).toBe(cachedEntitlement);
});

test('a slow check from before a purchase does not undo it', async () => {
    const device = createDevice({ isOwned: false });
    let answerCheck = (_isFull: boolean) => {};
    device.store.isFull.mockReturnValue(new Promise((resolve) => (answerCheck = resolve)));
    const app = await launchApp(device);
    await app.purchaseFullEdition();
    answerCheck(false);
    await setImmediate();
    expect(app.getIsFullEdition()).toBe(true);
});
