import { create } from 'zustand';

export interface DialogChoice<Value extends string = string> {
    value: Value;
    label: string;
    variant?: 'primary' | 'secondary' | 'destructive';
}

interface DialogText {
    title: string;
    message?: string;
}

export interface ChoiceRequest<Value extends string = string> extends DialogText {
    choices: DialogChoice<Value>[];
    cancelLabel?: string;
}

export interface TextRequest extends DialogText {
    label: string;
    initialValue?: string;
    confirmLabel?: string;
    maxLength?: number;
    /** Returns the message to show beside the field, or null if `text` is valid. */
    validate?: (text: string) => string | null;
}

type DialogRequest = ({ kind: 'choice' } & ChoiceRequest) | ({ kind: 'text' } & TextRequest);

interface PendingDialog {
    id: number;
    request: DialogRequest;
    resolve: (result: string | null) => void;
}

const useDialogStore = create(() => ({ queue: [] as PendingDialog[] }));

let nextDialogId = 0;

function enqueueDialog(request: DialogRequest): Promise<string | null> {
    return new Promise((resolve) => {
        const dialog = { id: nextDialogId++, request, resolve };
        useDialogStore.setState(({ queue }) => ({ queue: [...queue, dialog] }));
    });
}

export function useCurrentDialog(): PendingDialog | undefined {
    return useDialogStore((state) => state.queue[0]);
}

export function getIsDialogOpen(): boolean {
    return useDialogStore.getState().queue.length > 0;
}

export function resolveDialog(dialog: PendingDialog, result: string | null): void {
    useDialogStore.setState(({ queue }) => ({ queue: queue.filter((item) => item !== dialog) }));
    dialog.resolve(result);
}

/** Resolves to the chosen value, or null if the dialog is cancelled. */
export function requestChoice<const Value extends string>(
    request: ChoiceRequest<Value>,
): Promise<Value | null> {
    return enqueueDialog({ kind: 'choice', ...request }) as Promise<Value | null>;
}

export async function requestConfirmation({
    confirmLabel,
    isDestructive = false,
    ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
    const variant = isDestructive ? 'destructive' : 'primary';
    const choices: DialogChoice[] = [{ value: 'confirm', label: confirmLabel, variant }];
    return (await requestChoice({ ...text, choices })) !== null;
}

/** Shows text that stays until the user dismisses it. */
export async function showMessage(text: DialogText): Promise<void> {
    await requestChoice({ ...text, choices: [], cancelLabel: 'OK' });
}

/** Resolves to the entered text, or null if the dialog is cancelled. */
export function requestText(request: TextRequest): Promise<string | null> {
    return enqueueDialog({ kind: 'text', ...request });
}
