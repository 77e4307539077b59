import { type SendProps, useSendControl } from '@/components/effects/useSendControl';
import { AppText } from '@/components/ui/AppText';
import { Knob } from '@/components/ui/Knob';
import { createToggleProps } from '@/components/ui/toggleProps';
import { Touchable } from '@/components/ui/Touchable';
import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { DEFAULT_PAD_VOLUME, type Pad } from '@/music/pad';
import { updatePad } from '@/music/sceneEdits';
import { editScene, type GestureId, useScene } from '@/stores/scenes/sceneStore';
import { formatPan, formatSpokenPan } from '@/utils/formatLevels';
import { View } from 'react-native';
import { LevelMeter } from './LevelMeter';
import type { StripKnob } from './mixerLayout';
import { VolumeFader } from './VolumeFader';

const KNOB_SIZE = 36;

function usePadField<Field extends keyof Pad>(padIndex: number, field: Field) {
    const value = useScene((scene) => scene.pads[padIndex][field]);
    const onChange = (newValue: Pad[Field], gestureId: GestureId | null = null) =>
        editScene((scene) => updatePad(scene, padIndex, { [field]: newValue }), gestureId);
    return { value, onChange };
}

function PanKnob({ padIndex }: { padIndex: number }) {
    const { spokenName, palette } = usePadIdentity(padIndex);
    const pan = usePadField(padIndex, 'pan');
    return (
        <Knob
            label="Pan"
            spokenLabel={`${spokenName} pan`}
            size={KNOB_SIZE}
            min={-1}
            max={1}
            step={0.02}
            keyStep={0.1}
            defaultValue={0}
            color={palette.lit}
            formatValue={formatPan}
            formatSpokenValue={formatSpokenPan}
            {...pan}
        />
    );
}

function SendKnob(props: SendProps) {
    const control = useSendControl(props);
    return <Knob size={KNOB_SIZE} {...control} />;
}

function PadFader({ padIndex }: { padIndex: number }) {
    const { tw, colors } = useTheme();
    const { spokenName, palette, isEmpty } = usePadIdentity(padIndex);
    const volume = usePadField(padIndex, 'volume');
    const level = useStatusSharedValue('padLevel', padIndex);
    return (
        <VolumeFader
            label={`${spokenName} volume`}
            defaultValue={DEFAULT_PAD_VOLUME}
            color={isEmpty ? colors.secondary : palette.lit}
            {...volume}>
            <LevelMeter
                level={level}
                color={colors.primary}
                style={tw`absolute inset-y-2.5 left-1/2 ml-2`}
            />
        </VolumeFader>
    );
}

function StripSwitch({ padIndex, field }: { padIndex: number; field: 'mute' | 'solo' }) {
    const { tw, colors } = useTheme();
    const { spokenName } = usePadIdentity(padIndex);
    const { value: isOn, onChange } = usePadField(padIndex, field);
    const { label, fill, text } = {
        mute: { label: 'Mute', fill: colors.accent, text: colors.onAccent },
        solo: { label: 'Solo', fill: colors.primary, text: colors.ground },
    }[field];
    return (
        <Touchable
            aria-label={`${label} ${spokenName}`}
            {...createToggleProps(isOn)}
            onPress={() => onChange(!isOn)}
            style={tw`h-11 min-w-11 items-center rounded-full p-1`}>
            <View
                style={[
                    tw`w-full max-w-16 flex-1 items-center justify-center rounded-full`,
                    { backgroundColor: isOn ? fill : colors.raised },
                ]}>
                <AppText variant="label" color={isOn ? text : colors.secondary} isCompact>
                    {label[0]}
                </AppText>
            </View>
        </Touchable>
    );
}

interface ChannelStripProps {
    padIndex: number;
    knobs: StripKnob[];
    /** Puts the knobs and switches beside the fader. */
    isShort: boolean;
}

export function ChannelStrip({ padIndex, knobs, isShort }: ChannelStripProps) {
    const { tw, colors } = useTheme();
    const { name, palette, isEmpty } = usePadIdentity(padIndex);
    const knobControls = knobs.map((knob) =>
        knob === 'pan' ? (
            <PanKnob key={knob} padIndex={padIndex} />
        ) : (
            <SendKnob key={knob} padIndex={padIndex} slotIndex={knob} />
        ),
    );
    const switches = (
        <View>
            <StripSwitch padIndex={padIndex} field="mute" />
            <StripSwitch padIndex={padIndex} field="solo" />
        </View>
    );
    return (
        <View style={tw`flex-1 gap-1.5 bg-surface pb-1 pt-2`}>
            <AppText
                variant="caption"
                color={isEmpty ? colors.secondary : palette.text}
                numberOfLines={1}
                ellipsizeMode="middle"
                isCompact
                style={tw`text-center tracking-[-0.2px]`}>
                {name}
            </AppText>
            {isShort ? (
                <View style={tw`w-full max-w-28 flex-1 flex-row self-center`}>
                    <PadFader padIndex={padIndex} />
                    <View style={tw`flex-1 justify-between`}>
                        {knobControls}
                        {switches}
                    </View>
                </View>
            ) : (
                <>
                    {knobControls}
                    <PadFader padIndex={padIndex} />
                    {switches}
                </>
            )}
        </View>
    );
}
