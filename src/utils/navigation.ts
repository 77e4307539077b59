import { router } from 'expo-router';

/** Closes the current sheet or screen. One that was opened by its address has no history. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}

/** Closes the current sheet or pushed screen, and all beneath it. */
export function returnToTabs(): void {
    // canDismiss() is false on a route that was opened by its address, until the first navigation.
    if (router.canGoBack()) router.dismissAll();
}
