import { ErrorState } from '@/components/ui/ErrorState';
import { useTheme } from '@/hooks/useTheme';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

const LOCK_NAME = 'beatslate-storage';

const MESSAGES = {
    heldElsewhere: {
        icon: 'browsers-outline',
        title: 'Beatslate is open in another tab',
        message: 'Your work is safe there. Switch to that tab, or close it to carry on here.',
    },
    insecureContext: {
        icon: 'lock-open-outline',
        title: 'Beatslate needs a secure address',
        message: 'Browsers allow its sound and storage only over https or on localhost.',
    },
} as const;

type LockStatus = 'acquired' | keyof typeof MESSAGES;

let lockRequest: Promise<LockStatus> | undefined;

function requestStorageLock(): Promise<LockStatus> {
    if (!window.isSecureContext) return Promise.resolve('insecureContext');
    return new Promise((resolve) => {
        void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, async (lock) => {
            resolve(lock ? 'acquired' : 'heldElsewhere');
            // The lock is held until this callback settles, which here is for the life of the page.
            if (lock) await new Promise(() => {});
            // Reloading rereads the preferences, which the other tab may have changed.
            else await navigator.locks.request(LOCK_NAME, () => window.location.reload());
        });
    });
}

/** Requests once: after a remount, this tab would find the lock held by itself. */
function acquireStorageLock(): Promise<LockStatus> {
    lockRequest ??= requestStorageLock();
    return lockRequest;
}

/** Renders `children` in one tab only: a second one would purge and overwrite the first's files. */
export function SingleInstanceGuard({ children }: { children: ReactNode }) {
    const { tw } = useTheme();
    const [status, setStatus] = useState<LockStatus | null>(null);

    useEffect(() => {
        void acquireStorageLock().then(setStatus);
    }, []);

    if (status === null) return null;
    if (status === 'acquired') return children;
    return (
        <View role="main" style={tw`flex-1 bg-ground`}>
            <ErrorState {...MESSAGES[status]} />
        </View>
    );
}
