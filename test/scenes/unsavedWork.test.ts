import { FACTORY_SOUNDS } from '@content/factory';
import { expect, test } from '@jest/globals';
import { createDevice, launchApp, launchAppOnFullDisk } from './testApp';

test.each([true, false])(
    'a library sound is unsaved work if isTemporary (%s)',
    async (isTemporary) => {
        const app = await launchApp(createDevice({ isOwned: false }));
        await app.addLibrarySounds([FACTORY_SOUNDS[0]], { isTemporary });
        expect(app.hasUnsavedWork()).toBe(isTemporary);
    },
);

test.each([
    ['close', true],
    ['save', true],
    [null, false],
])('the exit prompt answers the choice %s with %s', async (choice, expectedResult) => {
    const app = await launchApp(createDevice({ isOwned: true }));
    await app.openNewScene();
    app.setBpm(99);
    app.user.requestChoice.mockResolvedValue(choice);
    expect(await app.confirmExit()).toBe(expectedResult);
});

test('the exit prompt does not promise a draft that could not be written', async () => {
    const app = await launchAppOnFullDisk(createDevice({ isOwned: true }));
    app.setBpm(99);
    await app.confirmExit();
    const [request] = app.user.requestChoice.mock.calls[0];
    expect(request).toMatchObject({ message: 'Your edits will be lost.' });
});
