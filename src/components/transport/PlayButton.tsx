import { IconButton } from '@/components/ui/IconButton';
import { useStatusState } from '@/hooks/useEngineStatus';
import { readStatusValue, sendCommands } from '@/services/audio/engine';
import { togglePlayback } from '@/stores/playback/transportStore';

function cutTailsIfStopped() {
    if (!readStatusValue('isPlaying')) sendCommands({ type: 'cutEffectTails' });
}

export function PlayButton() {
    const isPlaying = useStatusState('isPlaying') !== 0;
    return (
        <IconButton
            variant="accent"
            icon={isPlaying ? 'stop' : 'play'}
            label={isPlaying ? 'Stop' : 'Play'}
            onPressIn={togglePlayback}
            onLongPress={cutTailsIfStopped}
        />
    );
}
