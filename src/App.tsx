import { installServices, type Services } from '@/services/services';
import { startApp } from '@/stores/startup';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';

const routes = require.context('./app');

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
    // An effect would run too late: the routes use the services in their first render, and the
    // fonts, the audio device and the storage can open during it.
    useState(() => {
        installServices(services);
        void startApp();
    });
    return <ExpoRoot context={routes} />;
}
