import { Row } from '@/components/ui/Row';
import { getServices } from '@/services/services';
import { restoreFullEdition, useIsFullEdition } from '@/stores/editions/editionStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { router } from 'expo-router';

async function restorePurchase(): Promise<void> {
    const { message, isError } = await restoreFullEdition();
    showNotice(message, { isError });
}

export function EditionSettings() {
    const isFull = useIsFullEdition();
    return (
        <>
            {isFull ? (
                <Row icon="checkmark-circle-outline" label="Full version" />
            ) : (
                <Row
                    icon="sparkles-outline"
                    label="Get the full version"
                    hasChevron
                    onPress={() => router.navigate('/upgrade')}
                />
            )}
            {getServices().entitlements.hasStore && (
                <Row
                    icon="refresh"
                    label="Restore purchase"
                    onPress={() => void restorePurchase()}
                />
            )}
        </>
    );
}
