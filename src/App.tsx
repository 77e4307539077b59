import { installServices, type Services } from '@/services/services';
import { startApp } from '@/stores/startup';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { create } from 'zustand';

// Not React.lazy: Suspense holds back content until 300 ms after it has shown its fallback.
const useRouterModule = create<{ Router?: ComponentType }>(() => ({}));

/** The screens load last, so that the samples decode on their thread while the screens render. */
export async function launchApp(services: Services): Promise<void> {
    void preventAutoHideAsync();
    installServices(services);
    await startApp();
    const { Router } = await import('./Router');
    useRouterModule.setState({ Router });
}

export function App() {
    const { Router } = useRouterModule();
    return Router ? <Router /> : null;
}
