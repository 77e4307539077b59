/** The dev entry: the app with a stand-in store, and a catalogue that can be made to fail. */
import '@expo/metro-runtime';

import { App, launchApp } from '@/App';
import { createHttpCatalogueClient } from '@/services/catalogue/httpCatalogueClient';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { standInCatalogueClient } from './standInCatalogue';
import { standInEntitlements } from './standInEntitlements';
import { useSwitches } from './switches';
import { SwitchPanel } from './SwitchPanel';

const serverClient = createHttpCatalogueClient(process.env.EXPO_PUBLIC_CATALOGUE_URL);

const services: Services = {
    ...createDeviceServices(),
    entitlements: standInEntitlements,
    get catalogueClient() {
        return useSwitches.getState().catalogue === 'server'
            ? serverClient
            : standInCatalogueClient;
    },
};

function DevApp() {
    return (
        <View style={{ flex: 1 }}>
            <App />
            <SwitchPanel />
        </View>
    );
}

// The panel reads the first route only if it mounts together with the router.
void launchApp(services).then(() => registerRootComponent(DevApp));
