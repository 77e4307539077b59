/** `note` is undefined when the key is released. */
export type ComputerKeyListener = (keyCode: string, note: number | undefined) => void;

/** React Native reports no hardware key events on phones. */
export function useComputerKeys(_lowestNote: number, _onKey: ComputerKeyListener): void {}
