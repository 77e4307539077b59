/** Typed access to the engine from the JS thread. */
import { getServices } from '@/services/services';
import type { Unsubscribe } from '@engine/EngineHost';
import { createListenerSet } from '@engine/listeners';
import { type Command, encodeCommands } from '@engine/protocol/commands';
import { decodeEvents, type EngineEvent } from '@engine/protocol/events';
import { STATUS_OFFSETS, type StatusField } from '@engine/protocol/status';

type EngineEventOf<Type extends EngineEvent['type']> = Extract<EngineEvent, { type: Type }>;

const commandListeners = createListenerSet<void>();

/** The audio thread applies the commands together, between two blocks. */
export function sendCommands(...commands: Command[]): void {
    getServices().engineHost.sendBatch(encodeCommands(commands));
    commandListeners.notify();
}

/** Calls `listener` after each sendCommands(). */
export function subscribeToCommands(listener: () => void): Unsubscribe {
    return commandListeners.subscribe(listener);
}

export function readStatusValue(field: StatusField, index = 0): number {
    return getServices().engineHost.readStatus()[STATUS_OFFSETS[field] + index];
}

export function subscribeToEngineEvent<Type extends EngineEvent['type']>(
    type: Type,
    listener: (event: EngineEventOf<Type>) => void,
): Unsubscribe {
    return getServices().engineHost.subscribeToEvents((numbers) => {
        for (const event of decodeEvents(numbers)) {
            if (event.type === type) listener(event as EngineEventOf<Type>);
        }
    });
}
