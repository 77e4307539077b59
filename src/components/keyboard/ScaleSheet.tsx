import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useTheme } from '@/hooks/useTheme';
import { type Scale, SCALE_MODES } from '@/music/scene';
import { applyChanges } from '@/music/sceneEdits';
import { PITCH_CLASS_NAMES, SCALE_DEFINITIONS } from '@/music/sequencer/notes';
import { editScene, useScene } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';

const DEFAULT_SCALE: Scale = { root: 0, mode: 'minor' };

/** Null turns the lock off; any other change turns it on. */
function changeScaleLock(changes: Partial<Scale> | null): void {
    editScene((scene) =>
        applyChanges(scene, {
            scaleLock: changes && applyChanges(scene.scaleLock ?? DEFAULT_SCALE, changes),
        }),
    );
}

export function ScaleSheet() {
    const { tw } = useTheme();
    const scale = useScene((scene) => scene.scaleLock);
    return (
        <Sheet title="Scale">
            <ToggleRow
                label="Scale lock"
                detail="Every key plays a note of the scale"
                value={scale !== null}
                onChange={(isOn) => changeScaleLock(isOn ? {} : null)}
            />
            <SectionHeader title="Key" />
            <View style={tw`flex-row flex-wrap px-4`}>
                {PITCH_CLASS_NAMES.map((name, root) => (
                    <Chip
                        key={name}
                        label={name}
                        isSelected={scale?.root === root}
                        style={tw`w-1/6 px-0.5`}
                        onPress={() => changeScaleLock({ root })}
                    />
                ))}
            </View>
            <SectionHeader title="Scale" />
            <View style={tw`flex-row flex-wrap gap-x-1.5 px-4.5`}>
                {SCALE_MODES.map((mode) => (
                    <Chip
                        key={mode}
                        label={SCALE_DEFINITIONS[mode].name}
                        isSelected={scale?.mode === mode}
                        onPress={() => changeScaleLock({ mode })}
                    />
                ))}
            </View>
        </Sheet>
    );
}
