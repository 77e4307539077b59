import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { useRecentScenes } from '@/hooks/useRecentScenes';
import { useTheme } from '@/hooks/useTheme';
import { openNewScene, openScene } from '@/stores/scenes/sceneActions';
import { refreshSceneLibrary, useSceneLibrary } from '@/stores/scenes/sceneLibrary';
import { importScene } from '@/stores/scenes/sceneTransfer';
import { router } from 'expo-router';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { OpenSceneCard } from './OpenSceneCard';
import { createSceneListItems, type SceneListItem } from './sceneListItems';
import { SceneRow, UnreadableSceneRow } from './SceneRow';
import { navigateToPads, useExitAfterAction } from './useExitAfterAction';

/** A shorter list is read at a glance, so it gets no search field and no recent scenes. */
const MIN_LONG_LIST_LENGTH = 5;
const RECENT_COUNT = 3;

function ListFooter() {
    const { tw } = useTheme();
    const { status, summaries } = useSceneLibrary();
    if (status === 'loading') return <LoadingState label="Loading your scenes" />;
    if (status === 'failed') {
        return <ErrorState title="Your scenes could not be read" onRetry={refreshSceneLibrary} />;
    }
    if (summaries.some(({ source }) => source === 'user')) return null;
    return (
        <>
            <SectionHeader title="Your scenes" />
            <AppText variant="detail" tone="secondary" style={tw`px-5 py-2`}>
                Scenes that you save or import appear here.
            </AppText>
        </>
    );
}

function SourceButtons() {
    const { tw } = useTheme();
    return (
        <View style={tw`flex-row gap-2`}>
            <Button
                label="Import scene"
                isCompact
                icon="folder-open-outline"
                variant="secondary"
                style={tw`shrink grow px-3`}
                onPress={importScene}
            />
            <Button
                label="Download more"
                isCompact
                icon="cloud-download-outline"
                variant="secondary"
                style={tw`shrink grow px-3`}
                onPress={() => router.navigate('/catalogue')}
            />
        </View>
    );
}

export function SceneBrowser() {
    const { tw } = useTheme();
    const library = useSceneLibrary();
    const isLongList = library.summaries.length >= MIN_LONG_LIST_LENGTH;
    const recentScenes = useRecentScenes(isLongList ? RECENT_COUNT : 0);
    const [query, setQuery] = useState('');
    const showPadsAfter = useExitAfterAction(navigateToPads);

    const renderItem = ({ item }: { item: SceneListItem }) => {
        if (item.type === 'header') return <SectionHeader title={item.title} />;
        const id = item.type === 'scene' ? item.summary.id : item.id;
        const handleOpen = () => showPadsAfter(() => openScene(id));
        return item.type === 'scene' ? (
            <SceneRow summary={item.summary} onOpen={handleOpen} />
        ) : (
            <UnreadableSceneRow id={id} onOpen={handleOpen} />
        );
    };

    return (
        <Screen
            title="Scenes"
            headerRight={
                <Button
                    label="New"
                    isCompact
                    icon="add"
                    variant="inverse"
                    onPress={() => showPadsAfter(openNewScene)}
                />
            }
            footer={<SourceButtons />}>
            {(isLongList || query !== '') && (
                <TextField
                    label="Search scenes"
                    placeholder="Search scenes"
                    isLabelHidden
                    icon="search"
                    inputMode="search"
                    autoCorrect={false}
                    value={query}
                    style={tw`px-5 py-2`}
                    onChangeText={setQuery}
                />
            )}
            <FlatList
                data={createSceneListItems(library, recentScenes, query)}
                renderItem={renderItem}
                windowSize={5}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`grow pb-4`}
                ListHeaderComponent={query ? null : <OpenSceneCard />}
                ListFooterComponent={query ? null : <ListFooter />}
                ListEmptyComponent={
                    <EmptyState icon="search" title="No scenes found" message="Try another name." />
                }
            />
        </Screen>
    );
}
