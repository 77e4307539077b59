import { navigateToPads, useExitAfterAction } from '@/components/scenes/useExitAfterAction';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { getServices } from '@/services/services';
import { openScene } from '@/stores/scenes/sceneActions';
import { useSceneLibrary } from '@/stores/scenes/sceneLibrary';
import { useQuery } from '@tanstack/react-query';
import { FlatList, View } from 'react-native';
import { CatalogueCard } from './CatalogueCard';

const MIN_TWO_COLUMN_WIDTH = 720;

function CatalogueList() {
    const { tw } = useTheme();
    const columnCount = useLayout().width >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
    const isLibraryLoading = useSceneLibrary((library) => library.status === 'loading');
    const showPadsAfter = useExitAfterAction(navigateToPads);
    const { data, isError, isFetching, refetch } = useQuery({
        queryKey: ['catalogue'],
        queryFn: ({ signal }) => getServices().catalogueClient.list(signal),
        // By default an offline query pauses, and retries would multiply the timeout.
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
    });

    if (isError && !isFetching) {
        return (
            <ErrorState
                icon="cloud-offline-outline"
                title="Catalogue unavailable offline"
                message="Check your connection. Scenes that you have downloaded still play."
                onRetry={() => refetch()}
            />
        );
    }
    if (!data || isError || isLibraryLoading) return <LoadingState label="Loading the catalogue" />;
    if (data.length === 0) {
        return (
            <EmptyState
                icon="albums-outline"
                title="No scenes yet"
                message="New scenes appear here when they are published."
            />
        );
    }
    return (
        <FlatList
            // FlatList cannot change its column count while mounted.
            key={columnCount}
            numColumns={columnCount}
            data={data}
            keyExtractor={(scene) => scene.remoteKey}
            contentContainerStyle={tw`px-3 pb-6`}
            ListHeaderComponent={
                <AppText variant="detail" tone="secondary" style={tw`px-2 pb-3`}>
                    Free scenes to play and remix. Once downloaded, they work offline.
                </AppText>
            }
            renderItem={({ item, index }) => (
                <View style={[tw`p-1`, { width: `${100 / columnCount}%` }]}>
                    <CatalogueCard
                        scene={item}
                        listIndex={index}
                        onOpen={(id) => showPadsAfter(() => openScene(id))}
                    />
                </View>
            )}
        />
    );
}

export function CatalogueScreen() {
    return (
        <Screen title="Catalogue">
            <CatalogueList />
        </Screen>
    );
}
