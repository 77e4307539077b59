import { ExpoRoot } from 'expo-router';

const routes = require.context('./app');

export function Router() {
    return <ExpoRoot context={routes} />;
}
