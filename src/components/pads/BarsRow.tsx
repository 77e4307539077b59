import { Row } from '@/components/ui/Row';
import { Stepper } from '@/components/ui/Stepper';
import { useTheme } from '@/hooks/useTheme';
import { getPitchShiftSemitones, INAUDIBLE_SEMITONES } from '@/music/samples/loops';
import { formatTempo } from '@/music/tempo/tempo';
import { useScene } from '@/stores/scenes/sceneStore';
import { formatSigned } from '@/utils/format';
import { MAX_LOOP_BARS } from '@engine/protocol/limits';

interface BarsRowProps {
    bars: number;
    sourceBpm: number;
    keepsPitch?: boolean;
    onChange: (bars: number) => void;
}

/** A loop's bar count, with the pitch shift that following the scene's tempo causes. */
export function BarsRow({ bars, sourceBpm, keepsPitch = false, onChange }: BarsRowProps) {
    const { tw } = useTheme();
    const sceneBpm = useScene((scene) => scene.bpm);
    const semitones = keepsPitch ? 0 : getPitchShiftSemitones(sourceBpm, sceneBpm);
    const pitchText =
        Math.abs(semitones) < INAUDIBLE_SEMITONES
            ? 'at its own pitch'
            : `${formatSigned(semitones, 1)} semitones`;

    return (
        <Row
            label="Bars"
            detail={`Plays ${pitchText} at ${formatTempo(sceneBpm)}`}
            trailing={
                <Stepper
                    label="Bars"
                    value={bars}
                    min={1}
                    max={MAX_LOOP_BARS}
                    formatValue={(value) => String(Number(value.toFixed(2)))}
                    onChange={(value) => onChange(Math.round(value))}
                    style={tw`mr-2 w-30`}
                />
            }
        />
    );
}
