import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { showMessage } from '@/stores/overlays/dialogStore';
import { useQuery } from '@tanstack/react-query';
import { FlatList } from 'react-native';

/** Imported on demand, so that the texts are not part of the web app's first download. */
async function loadLicences() {
    return (await import('@/generated/licences.json')).licences;
}

export function LicencesScreen() {
    const { data, status, refetch } = useQuery({
        queryKey: ['licences'],
        queryFn: loadLicences,
        networkMode: 'always',
    });
    return (
        <Screen title="Open-source licences">
            {status === 'pending' && <LoadingState label="Loading licences" />}
            {status === 'error' && (
                <ErrorState
                    title="The licences could not be loaded"
                    onRetry={() => void refetch()}
                />
            )}
            {status === 'success' && (
                <FlatList
                    data={data}
                    keyExtractor={({ name }) => name}
                    renderItem={({ item: { name, licence, text } }) => (
                        <Row
                            label={name}
                            detail={licence}
                            hasChevron
                            onPress={() => void showMessage({ title: name, message: text })}
                        />
                    )}
                />
            )}
        </Screen>
    );
}
