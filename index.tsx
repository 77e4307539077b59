/** The release entry. */
import '@expo/metro-runtime';

import { App, launchApp } from '@/App';
import { createHttpCatalogueClient } from '@/services/catalogue/httpCatalogueClient';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { createStoreEntitlements } from '@modules/store-billing/src/createStoreEntitlements';
import { registerRootComponent } from 'expo';

const services: Services = {
    ...createDeviceServices(),
    entitlements: createStoreEntitlements(),
    catalogueClient: createHttpCatalogueClient(process.env.EXPO_PUBLIC_CATALOGUE_URL),
};

void launchApp(services);
registerRootComponent(App);
