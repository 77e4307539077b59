import type { ReactNode } from 'react';

/** A phone runs one instance of an app, so only the browser needs a guard. */
export function SingleInstanceGuard({ children }: { children: ReactNode }) {
    return children;
}
