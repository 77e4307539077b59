import { router } from 'expo-router';

/** Closes the current sheet or screen. One that was opened by its address has no history. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

/** Closes every sheet and pushed screen. */
export function returnToTabs(): void {
    if (router.canDismiss()) router.dismissAll();
}
