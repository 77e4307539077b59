import { PadSends } from '@/components/effects/PadSends';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useTheme } from '@/hooks/useTheme';
import { MAX_NAME_LENGTH, normalizeName } from '@/music/name';
import { getPadName, type Pad } from '@/music/pad';
import { updatePad } from '@/music/sceneEdits';
import { useSelectedPadIndex } from '@/stores/editing/selectionStore';
import { requestText } from '@/stores/overlays/dialogStore';
import { editScene, useScene } from '@/stores/scenes/sceneStore';
import { CHOKE_GROUP_COUNT } from '@engine/protocol/limits';
import { router } from 'expo-router';
import { View } from 'react-native';
import { LoopSettings } from './LoopSettings';
import { PadColorPicker } from './PadColorPicker';
import { PadCommands } from './PadCommands';
import { PadModeSettings } from './PadModeSettings';

export function PadSettingsSheet() {
    const { tw } = useTheme();
    const padIndex = useSelectedPadIndex();
    const pad = useScene((scene) => scene.pads[padIndex]);
    const editPad = (changes: Partial<Pad>) =>
        editScene((scene) => updatePad(scene, padIndex, changes));

    const renamePad = async () => {
        const text = await requestText({
            title: `Rename pad ${padIndex + 1}`,
            label: 'Pad name',
            initialValue: pad.name || pad.sample?.name,
            confirmLabel: 'Rename',
            maxLength: MAX_NAME_LENGTH,
        });
        if (text !== null) editPad({ name: normalizeName(text) });
    };

    return (
        <Sheet title={`Pad ${padIndex + 1} settings`} footer={<PadCommands padIndex={padIndex} />}>
            <Row
                icon="musical-notes-outline"
                label="Sample"
                value={pad.sample?.name ?? 'Choose'}
                hasChevron
                onPress={() => router.navigate('/library')}
            />
            <Row
                icon="text-outline"
                label="Name"
                value={getPadName(pad)}
                hasChevron
                onPress={() => void renamePad()}
            />
            <PadModeSettings padIndex={padIndex} pad={pad} />
            <Row
                label="Choke group"
                detail="Its pads cut each other off"
                trailing={
                    <Stepper
                        label="Choke group"
                        value={pad.chokeGroup ?? 0}
                        min={0}
                        max={CHOKE_GROUP_COUNT}
                        formatValue={(group) => (group === 0 ? 'Off' : String(group))}
                        onChange={(group) => editPad({ chokeGroup: group === 0 ? null : group })}
                        style={tw`mr-2 w-30`}
                    />
                }
            />
            <ToggleRow
                label="Keyboard mode"
                detail="Each step plays its own note"
                value={pad.keyboardMode}
                onChange={(keyboardMode) => editPad({ keyboardMode })}
            />
            <SectionHeader title="Effect sends" />
            <View style={tw`px-5`}>
                <PadSends padIndex={padIndex} />
            </View>
            {pad.sample && <LoopSettings padIndex={padIndex} sample={pad.sample} />}
            <SectionHeader title="Colour" />
            <PadColorPicker value={pad.color} onChange={(color) => editPad({ color })} />
        </Sheet>
    );
}
