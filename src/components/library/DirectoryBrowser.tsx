import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';
import { getSoundName } from '@/music/samples/importDraft';
import type {
    DirectoryPurpose,
    ExternalDirectory,
    ExternalFile,
} from '@/services/directories/ExternalDirectory';
import { listWavEntries } from '@/services/directories/listWavEntries';
import { chooseDirectory, type DirectoryGrant } from '@/stores/library/directoryStore';
import { toggleFilePreview } from '@/stores/library/previewStore';
import { filterByQuery } from '@/utils/search';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import { openImportSheet } from './libraryActions';
import { LibraryList } from './LibraryList';
import { SoundRow } from './SoundRow';

interface DirectoryBrowserProps {
    grant: Extract<DirectoryGrant, { state: 'granted' }>;
    purpose: DirectoryPurpose;
    query: string;
}

export function DirectoryBrowser({ grant, purpose, query }: DirectoryBrowserProps) {
    const { tw } = useTheme();
    const [directoryStack, setDirectoryStack] = useState([grant.directory]);
    const directory = directoryStack[directoryStack.length - 1];
    const directoryKey = [grant.id, ...directoryStack.map(({ name }) => name)].join('/');
    const {
        data: entries,
        isError,
        refetch,
    } = useQuery({
        queryKey: ['directory', directoryKey],
        queryFn: () => listWavEntries(directory),
        networkMode: 'always',
        retry: false,
    });
    const sourceType = purpose === 'companion' ? 'companion' : 'imported';
    const files = filterByQuery(entries?.files ?? [], query, ({ name }) => name);
    const directories = filterByQuery(entries?.directories ?? [], query, ({ name }) => name);

    const renderEntry = (entry: ExternalDirectory | ExternalFile) => {
        if ('listEntries' in entry) {
            const enterDirectory = () => setDirectoryStack([...directoryStack, entry]);
            return (
                <Row icon="folder-outline" label={entry.name} hasChevron onPress={enterDirectory} />
            );
        }
        const previewKey = `${directoryKey}/${entry.name}`;
        return (
            <SoundRow
                previewKey={previewKey}
                name={getSoundName(entry.name)}
                detail="WAV file"
                onPreview={() => void toggleFilePreview(previewKey, entry)}
                onUse={() => void openImportSheet([entry], sourceType)}
            />
        );
    };

    return (
        <>
            <View style={tw`flex-row items-center px-2 pt-1`}>
                <IconButton
                    icon="arrow-up"
                    label="Parent folder"
                    disabled={directoryStack.length === 1}
                    onPress={() => setDirectoryStack(directoryStack.slice(0, -1))}
                />
                <AppText weight="semibold" numberOfLines={1} style={tw`flex-1`}>
                    {directory.name}
                </AppText>
                {files.length > 1 && (
                    <Button
                        label="Import all"
                        isCompact
                        variant="link"
                        onPress={() => void openImportSheet(files, sourceType)}
                    />
                )}
                <IconButton
                    icon="folder-open-outline"
                    label="Change folder"
                    onPress={() => void chooseDirectory(purpose)}
                />
            </View>
            {isError && (
                <ErrorState
                    title="The folder could not be read"
                    message="It may have moved, or its access has ended. Try again or choose it anew."
                    onRetry={() => void refetch()}
                />
            )}
            {!isError && !entries && <LoadingState label="Reading the folder" />}
            {!isError && entries && (
                <LibraryList
                    key={directoryKey}
                    items={[...directories, ...files]}
                    query={query}
                    getKey={({ name }) => name}
                    renderRow={renderEntry}
                    emptyState={
                        <EmptyState
                            icon="folder-outline"
                            title="No WAV files here"
                            message="Try another folder."
                        />
                    }
                />
            )}
        </>
    );
}
