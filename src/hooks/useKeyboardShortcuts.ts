/** Shortcuts are for computers. React Native delivers no key events outside text fields. */
export function useKeyboardShortcuts(): void {}
