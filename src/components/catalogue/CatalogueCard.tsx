import { SceneThumbnail } from '@/components/scenes/SceneThumbnail';
import { AlertText } from '@/components/ui/AlertText';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useTheme } from '@/hooks/useTheme';
import { formatTempo } from '@/music/tempo/tempo';
import type { CatalogueScene } from '@/services/catalogue/CatalogueClient';
import { getDownloadedSceneId } from '@/services/scenes/sceneIdentity';
import { cancelDownload, downloadScene, useDownload } from '@/stores/scenes/downloadStore';
import { useSceneLibrary } from '@/stores/scenes/sceneLibrary';
import { formatByteCount } from '@/utils/format';
import { View } from 'react-native';
import { createCoverPads } from './coverArt';

interface CardActionProps {
    scene: CatalogueScene;
    onOpen: (sceneId: string) => void;
}

function CardAction({ scene, onOpen }: CardActionProps) {
    const { remoteKey, name } = scene;
    const sceneId = getDownloadedSceneId(remoteKey);
    const download = useDownload(remoteKey);
    const isStored = useSceneLibrary(
        ({ summaries, unreadableIds }) =>
            summaries.some(({ id }) => id === sceneId) || unreadableIds.includes(sceneId),
    );

    if (isStored) {
        return (
            <Button
                label="Open"
                aria-label={`Open ${name}`}
                variant="inverse"
                onPress={() => onOpen(sceneId)}
            />
        );
    }
    if (download?.status === 'running') {
        return (
            <Button
                label="Cancel"
                aria-label={`Cancel download of ${name}`}
                variant="secondary"
                onPress={() => cancelDownload(remoteKey)}
            />
        );
    }
    return (
        <IconButton
            icon={download ? 'refresh' : 'arrow-down'}
            label={`Download ${name}`}
            variant="filled"
            onPress={() => downloadScene(scene)}
        />
    );
}

export function CatalogueCard({
    scene,
    listIndex,
    onOpen,
}: CardActionProps & { listIndex: number }) {
    const { tw } = useTheme();
    const download = useDownload(scene.remoteKey);
    return (
        <Card style={tw`grow flex-row items-center gap-3 p-3`}>
            <SceneThumbnail pads={createCoverPads(scene.remoteKey, listIndex)} size={64} />
            <View style={tw`flex-1 gap-0.5`}>
                <AppText weight="semibold" numberOfLines={2}>
                    {scene.name}
                </AppText>
                <AppText variant="detail" tone="secondary">
                    {formatTempo(scene.bpm)} · {formatByteCount(scene.sizeBytes)}
                </AppText>
                {download?.status === 'running' && (
                    <ProgressBar
                        label={`Downloading ${scene.name}`}
                        fraction={download.percent / 100}
                        style={tw`mt-1.5`}
                    />
                )}
                {download?.status === 'failed' && <AlertText message={download.message} />}
            </View>
            <CardAction scene={scene} onOpen={onOpen} />
        </Card>
    );
}
