/** A native gesture event holds no view, so there is nothing to release. */
export function useDetachedViewCleanup(): void {}
