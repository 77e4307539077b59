import { getServices } from '@/services/services';
import { useIsFullEdition } from '@/stores/editions/editionStore';
import { router } from 'expo-router';
import { View } from 'react-native';

/** Takes no room in the full version. */
export function BannerSlot() {
    const isFull = useIsFullEdition();
    const { AdBanner } = getServices();
    if (isFull) return null;
    return (
        <View role="complementary" aria-label="Advertisement">
            <AdBanner onUpgradePress={() => router.navigate('/upgrade')} />
        </View>
    );
}
