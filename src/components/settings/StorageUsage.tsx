import { Row } from '@/components/ui/Row';
import { AUDIO_DIRECTORY } from '@/services/audio-files/audioPaths';
import { measureDirectoryBytes } from '@/services/files/storageUsage';
import { RECORDING_DIRECTORY } from '@/services/recordings/sessionFiles';
import { SCENE_DIRECTORY } from '@/services/scenes/sceneRepository';
import { formatByteCount } from '@/utils/format';
import { useQuery } from '@tanstack/react-query';

function DirectorySizeRow({ label, directoryPath }: { label: string; directoryPath: string }) {
    const { data: sizeText = 'Measuring…', isError } = useQuery({
        queryKey: ['directorySize', directoryPath],
        queryFn: () => measureDirectoryBytes(directoryPath),
        select: formatByteCount,
        networkMode: 'always',
    });
    return <Row label={label} value={isError ? 'Unknown' : sizeText} />;
}

export function StorageUsage() {
    return (
        <>
            <DirectorySizeRow label="Samples" directoryPath={AUDIO_DIRECTORY} />
            <DirectorySizeRow label="Scenes" directoryPath={SCENE_DIRECTORY} />
            <DirectorySizeRow label="Session recordings" directoryPath={RECORDING_DIRECTORY} />
        </>
    );
}
