import { useTheme } from '@/hooks/useTheme';
import type { Section } from '@/music/scene';
import { listSectionPads } from '@/music/song/bounce';
import { useScene } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';

/** A miniature of the pads, with those that the section plays lit. */
export function PadMap({ section }: { section: Section }) {
    const { tw, colors, padColors } = useTheme();
    const pads = useScene((scene) => scene.pads);
    const litPadIndexes = listSectionPads(pads, section);
    return (
        <View style={tw`w-9 flex-row flex-wrap gap-0.5`}>
            {pads.map((pad, padIndex) => {
                const isLit = litPadIndexes.includes(padIndex);
                const backgroundColor = isLit ? padColors[pad.color].lit : colors.line;
                return (
                    <View
                        key={padIndex}
                        style={[tw`h-[7px] w-[7px] rounded-sm`, { backgroundColor }]}
                    />
                );
            })}
        </View>
    );
}
