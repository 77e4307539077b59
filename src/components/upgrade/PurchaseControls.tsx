import { AlertText } from '@/components/ui/AlertText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { getServices } from '@/services/services';
import {
    type StoreMessage,
    purchaseFullEdition,
    restoreFullEdition,
} from '@/stores/editions/editionStore';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

const STORE_REQUESTS = { purchase: purchaseFullEdition, restore: restoreFullEdition };

type StoreRequest = keyof typeof STORE_REQUESTS;

function StoreButtons() {
    const { tw } = useTheme();
    const { isShort } = useLayout();
    const [runningRequest, setRunningRequest] = useState<StoreRequest | null>(null);
    const [result, setResult] = useState<StoreMessage | null>(null);
    const { data: price } = useQuery({
        queryKey: ['price'],
        queryFn: () => getServices().entitlements.getPrice(),
    });

    const runRequest = async (request: StoreRequest) => {
        setRunningRequest(request);
        setResult(null);
        setResult(await STORE_REQUESTS[request]());
        setRunningRequest(null);
    };

    return (
        <>
            {result && (
                <AlertText
                    message={result.message}
                    isError={result.isError}
                    style={tw`text-center`}
                />
            )}
            <View style={isShort ? tw`flex-row-reverse gap-2` : tw`gap-1`}>
                <Button
                    label={price ? `Buy for ${price}` : 'Buy full version'}
                    size="large"
                    style={tw`grow`}
                    isLoading={runningRequest === 'purchase'}
                    disabled={runningRequest !== null}
                    onPress={() => runRequest('purchase')}
                />
                <Button
                    label="Restore purchase"
                    variant="plain"
                    isLoading={runningRequest === 'restore'}
                    disabled={runningRequest !== null}
                    onPress={() => runRequest('restore')}
                />
            </View>
        </>
    );
}

export function PurchaseControls() {
    const { tw } = useTheme();
    if (getServices().entitlements.hasStore) return <StoreButtons />;
    return (
        <View style={tw`rounded-2xl bg-raised p-4`}>
            <AppText variant="detail" style={tw`text-center`}>
                There is no store in the browser. The full version is sold in the Beatslate app for
                iPhone, iPad and Android.
            </AppText>
        </View>
    );
}
