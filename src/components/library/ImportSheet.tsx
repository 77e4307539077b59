import { TRIM_LOOP_LABEL } from '@/components/pads/confirmLoopTrim';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import type { Sound } from '@/music/sample';
import { needsTrim } from '@/music/samples/importDraft';
import { fillEmptyPads } from '@/stores/editing/padAssignment';
import { useSelectedPadIndex } from '@/stores/editing/selectionStore';
import {
    confirmImport,
    endImport,
    listReadyItems,
    useImportStore,
} from '@/stores/library/importStore';
import { selectLibraryTab } from '@/stores/library/libraryTabStore';
import { stopPreview } from '@/stores/library/previewStore';
import { showErrorNotice } from '@/stores/overlays/noticeStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { navigateBack, returnToTabs } from '@/utils/navigation';
import { useEffect } from 'react';
import { FlatList, View } from 'react-native';
import { ImportItemView } from './ImportItemView';
import { assignToSelectedPad, pickAndImportWavs } from './libraryActions';

async function finishImport(assignSounds?: (sounds: Sound[]) => Promise<boolean>): Promise<void> {
    try {
        const sounds = await confirmImport();
        selectLibraryTab(useImportStore.getState().sourceType);
        if (await assignSounds?.(sounds)) returnToTabs();
        else navigateBack();
    } catch (error) {
        showErrorNotice(error);
    }
}

function ImportActions() {
    const { tw } = useTheme();
    const items = useImportStore((state) => state.items);
    const padIndex = useSelectedPadIndex();
    const selectedPad = usePadIdentity(padIndex);
    const hasEmptyPad = useScene((scene) => scene.pads.some((pad) => pad.sample === null));
    const readyItems = listReadyItems(items);
    const isReading = items.some((item) => item.state === 'reading');

    if (isReading || readyItems.length === 0) {
        return (
            <Button
                label={isReading ? 'Cancel' : 'Done'}
                variant="secondary"
                onPress={navigateBack}
            />
        );
    }

    const hasLongLoop = readyItems.some(({ draft }) => needsTrim(draft));
    return (
        <>
            {readyItems.length === 1 && (hasLongLoop || !selectedPad.isEmpty) && (
                <AppText
                    variant="detail"
                    tone="secondary"
                    numberOfLines={1}
                    isCompact
                    style={tw`text-center`}>
                    {selectedPad.isEmpty
                        ? `It goes on pad ${padIndex + 1}`
                        : `On pad ${padIndex + 1}, it replaces ${selectedPad.name}`}
                </AppText>
            )}
            {readyItems.length === 1 ? (
                <Button
                    size="large"
                    label={hasLongLoop ? TRIM_LOOP_LABEL : `Use on pad ${padIndex + 1}`}
                    onPress={() => void finishImport(([sound]) => assignToSelectedPad(sound))}
                />
            ) : (
                hasEmptyPad && (
                    <Button
                        size="large"
                        label={hasLongLoop ? 'Trim and fill empty pads' : 'Fill empty pads'}
                        onPress={() => void finishImport(fillEmptyPads)}
                    />
                )
            )}
            <View style={tw`flex-row flex-wrap gap-2`}>
                <Button
                    label="Cancel"
                    variant="secondary"
                    style={tw`grow`}
                    onPress={navigateBack}
                />
                <Button
                    label={hasLongLoop ? 'Trim and add to library' : 'Add to library'}
                    variant="secondary"
                    style={tw`grow`}
                    onPress={() => void finishImport()}
                />
            </View>
        </>
    );
}

export function ImportSheet() {
    const { tw } = useTheme();
    const items = useImportStore((state) => state.items);
    useEffect(() => stopPreview, []);
    useEffect(() => endImport, []);

    return (
        <Sheet title="Import" isScrollable={false} footer={<ImportActions />}>
            <FlatList
                data={items}
                renderItem={({ item, index }) => <ImportItemView index={index} item={item} />}
                keyboardShouldPersistTaps="handled"
                style={tw`grow-0`}
                ListEmptyComponent={
                    <EmptyState
                        icon="download-outline"
                        title="No files chosen"
                        action={{ label: 'Choose files', onPress: () => void pickAndImportWavs() }}
                    />
                }
            />
        </Sheet>
    );
}
