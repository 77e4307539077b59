/** Watches the messages between the page and the engine's worklet, with no hook in the app. */
import { COMMAND_LAYOUTS } from '@engine/protocol/commands';
import { STATUS_OFFSETS, type StatusField } from '@engine/protocol/status';
import type { Page } from '@playwright/test';

declare const engineSpy: { status: Float64Array; heldNotes: Set<string>; pressCount: number };

/** Runs in the page. */
function spyOnControlPort(layouts: { type: string; fieldCount: number }[]) {
    Object.assign(window, { engineSpy: { status: [], heldNotes: new Set(), pressCount: 0 } });
    const { heldNotes } = engineSpy;
    const { postMessage } = MessagePort.prototype;
    let controlPort: MessagePort | undefined;

    MessagePort.prototype.postMessage = function (message, ...rest) {
        const hasCommands = message?.type === 'command' || message?.type === 'batch';
        if (hasCommands && !controlPort) {
            controlPort = this;
            controlPort.addEventListener('message', ({ data }) => {
                if (data.type === 'status') engineSpy.status = data.numbers;
            });
        }
        for (let offset = 0; hasCommands && offset < message.numbers.length;) {
            const [opcode, padIndex, note] = message.numbers.slice(offset, offset + 3);
            const { type, fieldCount } = layouts[opcode];
            const key = type.endsWith('Key') ? `pad ${padIndex} note ${note}` : `pad ${padIndex}`;
            if (type === 'pressPad' || type === 'pressKey') {
                heldNotes.add(key);
                engineSpy.pressCount++;
            }
            if (['releasePad', 'cancelPadPress', 'releaseKey'].includes(type))
                heldNotes.delete(key);
            if (type === 'releaseHeldNotes') heldNotes.clear();
            offset += 1 + fieldCount;
        }
        return postMessage.call(this, message, ...rest);
    };
}

/** Must be called before the page loads. */
export async function installEngineSpy(page: Page): Promise<void> {
    const layouts = Object.entries(COMMAND_LAYOUTS).map(([type, fields]) => ({
        type,
        fieldCount: Object.keys(fields).length,
    }));
    await page.addInitScript(spyOnControlPort, layouts);
}

export function readEngineStatus(page: Page, field: StatusField): Promise<number> {
    return page.evaluate((offset) => engineSpy.status[offset], STATUS_OFFSETS[field]);
}

/** The pads and keys that were pressed and not released. Stop would silence them and hide it. */
export function listHeldNotes(page: Page): Promise<string[]> {
    return page.evaluate(() => [...engineSpy.heldNotes]);
}

export function getPressCount(page: Page): Promise<number> {
    return page.evaluate(() => engineSpy.pressCount);
}
