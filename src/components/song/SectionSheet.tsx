import { Chip } from '@/components/ui/Chip';
import { Hint } from '@/components/ui/Hint';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/hooks/useTheme';
import { getPadName } from '@/music/pad';
import { VARIATION_NAMES } from '@/music/pattern';
import type { Section } from '@/music/scene';
import { replaceItem } from '@/music/sceneEdits';
import { hasTrackSteps } from '@/music/sequencer/tracks';
import { listClockedPads } from '@/music/song/bounce';
import {
    deleteSection,
    isPadOnInSection,
    switchPadInSection,
    updateSection,
} from '@/music/song/song';
import { overwriteSection } from '@/stores/editing/songStore';
import { requestName } from '@/stores/overlays/namePrompt';
import { editScene, useScene } from '@/stores/scenes/sceneStore';
import { navigateBack } from '@/utils/navigation';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

const VARIATION_OPTIONS = VARIATION_NAMES.map((label, value) => ({ label, value }));

interface SectionProps {
    section: Section;
    sectionIndex: number;
}

async function renameSection({ section, sectionIndex }: SectionProps): Promise<void> {
    const name = await requestName({
        title: 'Rename section',
        label: 'Name',
        initialValue: section.name,
    });
    if (name !== null) editScene((scene) => updateSection(scene, sectionIndex, { name }));
}

function SectionPad({ section, sectionIndex, padIndex }: SectionProps & { padIndex: number }) {
    const { tw, padColors } = useTheme();
    const pad = useScene((scene) => scene.pads[padIndex]);
    const isOn = isPadOnInSection(section, pad, padIndex);
    const hasVariations = hasTrackSteps(pad);
    const selectVariation = (variationIndex: number) => {
        const variationIndexes = replaceItem(section.variationIndexes, padIndex, variationIndex);
        editScene((scene) => updateSection(scene, sectionIndex, { variationIndexes }));
    };
    return (
        <View style={[tw`flex-row gap-2 px-1 py-0.5`, hasVariations ? tw`w-full` : tw`w-1/2`]}>
            <Chip
                label={getPadName(pad)}
                icon={isOn ? 'checkmark' : undefined}
                palette={padColors[pad.color]}
                isSelected={isOn}
                onPress={() =>
                    editScene((scene) => switchPadInSection(scene, sectionIndex, padIndex, !isOn))
                }
                style={tw`flex-1`}
            />
            {hasVariations && (
                <SegmentedControl
                    label={`${getPadName(pad)} variation`}
                    options={VARIATION_OPTIONS}
                    value={section.variationIndexes[padIndex]}
                    onChange={selectVariation}
                />
            )}
        </View>
    );
}

function SectionSettings(props: SectionProps) {
    const { tw } = useTheme();
    const padIndexes = listClockedPads(useScene((scene) => scene.pads));
    const { sectionIndex } = props;
    const deleteAndClose = () => {
        navigateBack();
        editScene((scene) => deleteSection(scene, sectionIndex));
    };
    return (
        <>
            <Row label="Rename" icon="pencil-outline" onPress={() => void renameSection(props)} />
            <Row
                label="Store what is on now"
                icon="download-outline"
                onPress={() => overwriteSection(sectionIndex)}
            />
            <Row
                label="Delete section"
                icon="trash-outline"
                isDestructive
                onPress={deleteAndClose}
            />
            <SectionHeader title="Pads" />
            {padIndexes.length === 0 && <Hint text="Loop pads and pads with steps appear here." />}
            <View style={tw`flex-row flex-wrap px-4`}>
                {padIndexes.map((padIndex) => (
                    <SectionPad key={padIndex} padIndex={padIndex} {...props} />
                ))}
            </View>
        </>
    );
}

export function SectionSheet() {
    const sectionIndex = Number(useLocalSearchParams<{ sectionIndex: string }>().sectionIndex);
    const section = useScene((scene): Section | undefined => scene.sections[sectionIndex]);
    return (
        <Sheet title={section?.name ?? 'Section'}>
            {section ? (
                <SectionSettings section={section} sectionIndex={sectionIndex} />
            ) : (
                <Hint text="This section is not in the open scene." />
            )}
        </Sheet>
    );
}
