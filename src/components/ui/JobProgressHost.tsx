import { useTheme } from '@/hooks/useTheme';
import { useVisibleJob } from '@/stores/overlays/jobProgressStore';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

export function JobProgressHost() {
    const { tw } = useTheme();
    const job = useVisibleJob();
    if (!job) return null;
    const cancelJob = () => job.controller.abort();
    return (
        <Dialog title={job.title} onCancel={cancelJob}>
            <ProgressBar label={job.title} fraction={job.fraction} />
            <AppText
                aria-hidden
                variant="label"
                tone="secondary"
                isTabular
                style={tw`mb-1 text-center`}>
                {Math.round(job.fraction * 100)}%
            </AppText>
            <Button label="Cancel" variant="secondary" onPress={cancelJob} />
        </Dialog>
    );
}
