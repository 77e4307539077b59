import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { createToggleProps } from '@/components/ui/toggleProps';
import { Touchable } from '@/components/ui/Touchable';
import { useStatusState } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import type { Section } from '@/music/scene';
import { launchSection, storeNewSection } from '@/stores/editing/songStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { SECTION_COUNT } from '@engine/protocol/limits';
import { router } from 'expo-router';
import { View } from 'react-native';
import { PadMap } from './PadMap';

function SectionTile({ section, sectionIndex }: { section: Section; sectionIndex: number }) {
    const { tw, colors } = useTheme();
    const isPlaying = useStatusState('sectionIndex') === sectionIndex;
    const isQueued = useStatusState('queuedSectionIndex') === sectionIndex;
    const title = `Section ${sectionIndex + 1}`;
    const stateText = isQueued ? 'Next bar' : isPlaying ? 'Playing' : null;
    return (
        <View
            style={[
                tw`flex-1 flex-row items-center rounded-2xl border-2 border-surface bg-surface`,
                isPlaying && tw`border-accent bg-raised`,
                isQueued && tw`border-dashed border-accent`,
            ]}>
            <Touchable
                aria-label={`${title}, ${section.name}`}
                {...createToggleProps(isPlaying)}
                onPress={() => launchSection(sectionIndex)}
                style={tw`-mr-2 flex-1 flex-row items-center gap-2 self-stretch rounded-2xl pl-2.5`}>
                <PadMap section={section} />
                <View style={tw`flex-1`}>
                    <AppText variant="label" numberOfLines={1} isCompact>
                        {section.name}
                    </AppText>
                    <AppText
                        variant="caption"
                        tone={stateText ? 'accentText' : 'secondary'}
                        numberOfLines={1}
                        isCompact>
                        {stateText ?? title}
                    </AppText>
                </View>
            </Touchable>
            <IconButton
                icon="ellipsis-vertical"
                iconSize={18}
                color={colors.secondary}
                label={`Edit section ${sectionIndex + 1}`}
                onPress={() => router.navigate({ pathname: '/section', params: { sectionIndex } })}
            />
        </View>
    );
}

export function SectionGrid({ columnCount }: { columnCount: number }) {
    const { tw } = useTheme();
    const sections = useScene((scene) => scene.sections);
    const cellStyle = [tw`min-h-18 p-1`, { width: `${100 / columnCount}%` as const }];
    return (
        <View style={tw`flex-row flex-wrap px-3`}>
            {sections.map((section, sectionIndex) => (
                <View key={sectionIndex} style={cellStyle}>
                    <SectionTile section={section} sectionIndex={sectionIndex} />
                </View>
            ))}
            {sections.length < SECTION_COUNT && (
                <View style={cellStyle}>
                    <Button
                        label="New section"
                        isCompact
                        icon="add"
                        variant="outline"
                        onPress={storeNewSection}
                        style={tw`grow rounded-2xl px-2`}
                    />
                </View>
            )}
        </View>
    );
}
