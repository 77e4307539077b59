import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl, type SelectOption } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useTheme } from '@/hooks/useTheme';
import { STEP_LENGTHS, type StepLength } from '@/music/pattern';
import type { Scene } from '@/music/scene';
import { applyChanges } from '@/music/sceneEdits';
import { editScene, useScene } from '@/stores/scenes/sceneStore';
import { type Settings, updateSettings, useSetting } from '@/stores/settingsStore';

const METRONOME_OPTIONS: SelectOption<Settings['metronomeMode']>[] = [
    { value: 'off', label: 'Off', spokenLabel: 'Metronome off' },
    { value: 'recording', label: 'When recording' },
    { value: 'always', label: 'Always' },
];

const NOTE_REPEAT_OPTIONS: SelectOption<StepLength | null>[] = [
    { value: null, label: 'Off', spokenLabel: 'Note repeat off' },
    ...STEP_LENGTHS.map((value) => ({ value, label: value })),
];

function changeScene(changes: Partial<Scene>): void {
    editScene((scene) => applyChanges(scene, changes));
}

export function PlayOptionsSheet() {
    const { tw } = useTheme();
    const noteRepeat = useScene((scene) => scene.noteRepeat);
    const velocityFromPosition = useScene((scene) => scene.velocityFromPosition);
    const metronomeMode = useSetting('metronomeMode');
    const isCountInEnabled = useSetting('isCountInEnabled');
    const isTriplet = noteRepeat?.triplet ?? false;
    return (
        <Sheet title="Play options">
            <SectionHeader title="Note repeat on held pads" />
            <SegmentedControl
                label="Note repeat"
                options={NOTE_REPEAT_OPTIONS}
                value={noteRepeat?.stepLength ?? null}
                onChange={(stepLength) =>
                    changeScene({ noteRepeat: stepLength && { stepLength, triplet: isTriplet } })
                }
                style={tw`mx-5 mb-1`}
            />
            <ToggleRow
                label="Repeat in triplets"
                disabled={!noteRepeat}
                value={isTriplet}
                onChange={(triplet) =>
                    changeScene({ noteRepeat: noteRepeat && { ...noteRepeat, triplet } })
                }
            />
            <ToggleRow
                label="Velocity from position"
                detail="Strike a pad higher up to play it louder"
                value={velocityFromPosition}
                onChange={(value) => changeScene({ velocityFromPosition: value })}
            />
            <SectionHeader title="Metronome" />
            <SegmentedControl
                label="Metronome"
                options={METRONOME_OPTIONS}
                value={metronomeMode}
                onChange={(value) => updateSettings({ metronomeMode: value })}
                style={tw`mx-5 mb-1`}
            />
            <ToggleRow
                label="Count-in"
                detail="One bar of clicks before recording"
                value={isCountInEnabled}
                onChange={(value) => updateSettings({ isCountInEnabled: value })}
            />
        </Sheet>
    );
}
