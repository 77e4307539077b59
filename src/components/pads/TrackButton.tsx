import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { getPadName } from '@/music/pad';
import { selectPad, useIsPadSelected } from '@/stores/editing/selectionStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { openPadSettings } from './padActions';

interface TrackButtonProps extends Pick<TouchableProps, 'style' | 'children'> {
    padIndex: number;
    onSelect?: (padIndex: number) => void;
}

/** A tap selects the pad without launching it, and a hold opens its settings. */
export function TrackButton({ padIndex, onSelect, ...touchableProps }: TrackButtonProps) {
    const padName = useScene((scene) => getPadName(scene.pads[padIndex]));
    const isSelected = useIsPadSelected(padIndex);
    return (
        <Touchable
            role="radio"
            aria-label={`Track ${padIndex + 1}, ${padName}`}
            aria-checked={isSelected}
            onPress={() => {
                selectPad(padIndex);
                onSelect?.(padIndex);
            }}
            onLongPress={() => openPadSettings(padIndex)}
            {...touchableProps}
        />
    );
}
