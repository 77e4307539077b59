import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTheme } from '@/hooks/useTheme';
import type { DirectoryPurpose } from '@/services/directories/ExternalDirectory';
import {
    chooseDirectory,
    loadDirectoryGrant,
    useDirectoryGrant,
} from '@/stores/library/directoryStore';
import { useLibraryStore } from '@/stores/library/libraryStore';
import { useEffect } from 'react';
import { DirectoryBrowser } from './DirectoryBrowser';
import { SoundList } from './SoundList';

const INVITATIONS = {
    companion: {
        title: 'Loops from your groovebox',
        message: 'Choose the folder that the companion app exports its loops to.',
    },
    device: {
        title: 'Browse your sample packs',
        message: 'Choose a folder to preview its WAV files and put them on pads.',
    },
};
const REFUSED_MESSAGE =
    'Beatslate has no access to a folder, so it shows only files inside the app.';

export function DirectorySounds({ purpose, query }: { purpose: DirectoryPurpose; query: string }) {
    const { tw } = useTheme();
    const grant = useDirectoryGrant(purpose);
    const librarySounds = useLibraryStore((state) => state.sounds);
    useEffect(() => void loadDirectoryGrant(purpose), [purpose]);

    if (grant.state === 'unknown') return <LoadingState label="Opening the folder" />;
    if (grant.state === 'granted') {
        return <DirectoryBrowser key={grant.id} grant={grant} purpose={purpose} query={query} />;
    }

    const { title } = INVITATIONS[purpose];
    const message = grant.state === 'refused' ? REFUSED_MESSAGE : INVITATIONS[purpose].message;
    const action = { label: 'Choose folder', onPress: () => void chooseDirectory(purpose) };
    const sounds = librarySounds.filter(
        (sound) => purpose === 'device' || sound.sourceType === 'companion',
    );
    if (sounds.length === 0) {
        return (
            <SoundList
                sounds={sounds}
                query=""
                emptyState={
                    <EmptyState icon="folder-open-outline" {...{ title, message, action }} />
                }
            />
        );
    }
    const header = (
        <>
            <Card style={tw`mx-4 mt-3 gap-3`}>
                <AppText variant="detail" tone="secondary">
                    {message}
                </AppText>
                <Button variant="inverse" icon="folder-open-outline" {...action} />
            </Card>
            <SectionHeader title="Inside Beatslate" />
        </>
    );
    return <SoundList sounds={sounds} query={query} header={header} />;
}
