import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useTheme } from '@/hooks/useTheme';
import { getServices } from '@/services/services';
import { showMessage } from '@/stores/overlays/dialogStore';
import { retryMicrophone } from '@/stores/recording/microphoneStore';
import { useTakeStore } from '@/stores/recording/takeStore';

async function openSettings() {
    const { audioSession } = getServices();
    if (audioSession.openSettings) return audioSession.openSettings();
    await showMessage({
        title: 'Allow the microphone',
        message:
            'Tap the icon at the left of your browser’s address bar, open the site’s settings and set Microphone to Allow. Then tap Retry.',
    });
}

export function MicrophoneDenied() {
    const { tw } = useTheme();
    return (
        <EmptyState
            icon="mic-off-outline"
            title="Microphone access is off"
            message="Beatslate needs the microphone to record sounds and loops onto your pads. Your recordings stay on this device.">
            <Button label="Open Settings" size="large" onPress={openSettings} style={tw`mt-3`} />
            <Button label="Retry" variant="plain" onPress={retryMicrophone} />
        </EmptyState>
    );
}

export function MicrophoneMissing() {
    const lastTake = useTakeStore((state) => state.lastTake);
    const keptText = lastTake
        ? `${lastTake.sound.name} is safe on pad ${lastTake.padIndex + 1}. `
        : '';
    return (
        <ErrorState
            icon="mic-off-outline"
            title="No microphone found"
            message={`${keptText}Plug one in, or close any other app that is using it.`}
            onRetry={retryMicrophone}
        />
    );
}
