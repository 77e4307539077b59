import { installServices, type Services } from '@/services/services';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState } from 'react';

const routes = require.context('./app');

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
    // An effect would run too late: the routes use the services in their first render.
    useState(() => installServices(services));
    return <ExpoRoot context={routes} />;
}
