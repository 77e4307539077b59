import type { AdBanner } from '@/services/ads/AdBanner';
import { useIsFullEdition } from '@/stores/editions/editionStore';
import { router } from 'expo-router';
import { View } from 'react-native';
import { HouseBanner } from './HouseBanner';

const Banner: AdBanner = HouseBanner;

/** Takes no room in the full version. */
export function BannerSlot() {
    const isFull = useIsFullEdition();
    if (isFull) return null;
    return (
        <View role="complementary" aria-label="Advertisement">
            <Banner onUpgradePress={() => router.navigate('/upgrade')} />
        </View>
    );
}
