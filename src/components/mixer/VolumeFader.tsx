import { Fader } from '@/components/ui/Fader';
import type { ValueControlProps } from '@/components/ui/useValueControl';
import { useTheme } from '@/hooks/useTheme';
import { convertGainToDb } from '@/utils/decibels';
import { formatSigned } from '@/utils/format';
import type { ReactNode } from 'react';

type VolumeFaderProps = Pick<
    ValueControlProps,
    'label' | 'value' | 'defaultValue' | 'color' | 'onChange'
> & {
    /** The meters. */
    children: ReactNode;
};

/** Short enough for a strip of 44 points. */
function formatVolume(volume: number): string {
    if (volume === 0) return 'Off';
    const attenuationDb = Math.round(-convertGainToDb(volume));
    return attenuationDb === 0 ? '0dB' : `−${attenuationDb}dB`;
}

/** Precise enough that every key step speaks a new value. */
function formatSpokenVolume(volume: number): string {
    return volume === 0 ? 'Off' : `${formatSigned(convertGainToDb(volume), 1)} dB`;
}

export function VolumeFader(props: VolumeFaderProps) {
    const { tw } = useTheme();
    return (
        <Fader
            orientation="vertical"
            min={0}
            max={1}
            step={0.001}
            keyStep={0.05}
            exponent={2}
            formatValue={formatVolume}
            formatSpokenValue={formatSpokenVolume}
            style={tw`flex-1`}
            {...props}
        />
    );
}
