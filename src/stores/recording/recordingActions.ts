/** The actions of the Recordings screen. Each is gated in the demo. */
import {
    deleteRecordingFiles,
    getRecordingUri,
    type Recording,
    updateRecordingEntry,
} from '@/services/recordings/sessionFiles';
import { getServices } from '@/services/services';
import { type ExportedFile, writeExportFile } from '@/services/sharing/exportFile';
import { saveFile } from '@/services/sharing/saveFile';
import { shareFile } from '@/services/sharing/shareFile';
import { requireFullEdition } from '@/stores/editions/editionGate';
import { requestConfirmation } from '@/stores/overlays/dialogStore';
import { runWithProgress } from '@/stores/overlays/jobProgressStore';
import { requestName } from '@/stores/overlays/namePrompt';
import { showErrorNotice, showNotice } from '@/stores/overlays/noticeStore';
import { getSetting } from '@/stores/settingsStore';
import { exportRecording } from '@engine/jobs/recordingJobs';
import { changeRecordings } from './recordingListStore';
import {
    cueRecording,
    pauseRecording,
    resumeRecording,
    useRecordingPlayerStore,
} from './recordingPlayerStore';

async function runGatedAction(action: () => Promise<void>): Promise<void> {
    if (!(await requireFullEdition('useRecordings'))) return;
    await action().catch(showErrorNotice);
}

export function toggleRecordingPlayback({ id }: Recording): Promise<void> {
    const { recordingId, streamId } = useRecordingPlayerStore.getState();
    if (recordingId === id && streamId !== null) return pauseRecording();
    return runGatedAction(async () => {
        if (recordingId !== id) cueRecording(id);
        resumeRecording();
    });
}

export function renameRecording({ id, name }: Recording): Promise<void> {
    return runGatedAction(async () => {
        const newName = await requestName({
            title: 'Rename recording',
            label: 'Name',
            initialValue: name,
        });
        if (newName === null) return;
        await changeRecordings(() => updateRecordingEntry(id, { name: newName }));
    });
}

export function deleteRecording({ id, name }: Recording): Promise<void> {
    return runGatedAction(async () => {
        const isConfirmed = await requestConfirmation({
            title: `Delete “${name}”?`,
            message: 'This cannot be undone.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await pauseRecording();
        await changeRecordings(() => deleteRecordingFiles(id));
    });
}

/** Resolves to null if the user cancels. */
function writeRecordingExport({ id, name }: Recording): Promise<ExportedFile | null> {
    const isMono = getSetting('sessionExportChannels') === 1;
    return runWithProgress(`Exporting ${name}`, (options) =>
        writeExportFile(name, 'wav', (uri) =>
            exportRecording(
                getServices().engineHost,
                getRecordingUri(id),
                { uri, isMono },
                options,
            ),
        ),
    );
}

export function saveRecordingAsWav(recording: Recording): Promise<void> {
    return runGatedAction(async () => {
        const file = await writeRecordingExport(recording);
        if (file && (await saveFile(file))) showNotice(`${recording.name} is exported.`);
    });
}

export function shareRecording(recording: Recording): Promise<void> {
    return runGatedAction(async () => {
        const file = await writeRecordingExport(recording);
        if (file) await shareFile(file);
    });
}
