import { PadGrid } from '@/components/pads/PadGrid';
import { HistoryButtons } from '@/components/transport/HistoryButtons';
import { PlayButton } from '@/components/transport/PlayButton';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { playSong } from '@/stores/editing/songStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { SectionGrid } from './SectionGrid';
import { SongList } from './SongList';

function Sections() {
    const { isRack } = useLayout();
    const hasSections = useScene((scene) => scene.sections.length > 0);
    return (
        <>
            <SectionHeader title="Sections" />
            <SectionGrid columnCount={isRack ? 4 : 2} />
            {!hasSections && (
                <Hint text="A section stores which pads are on, with their variations and mutes. Tap one to launch it on the next bar." />
            )}
        </>
    );
}

function SongActions() {
    const { tw } = useTheme();
    const isEmpty = useScene((scene) => scene.song.length === 0);
    return (
        <View style={tw`flex-row gap-2 border-t border-raised px-4 py-3`}>
            <Button
                label="Play song"
                isCompact
                icon="play"
                disabled={isEmpty}
                onPress={() => playSong(0)}
                style={tw`flex-1`}
            />
            <Button
                label="Export audio"
                isCompact
                icon="share-outline"
                variant="secondary"
                onPress={() => router.navigate('/export')}
                style={tw`flex-1`}
            />
        </View>
    );
}

export function SongScreen() {
    const { tw } = useTheme();
    const { isLandscape, isTablet } = useLayout();
    const headerRight = (
        <>
            <HistoryButtons />
            <PlayButton />
        </>
    );
    return (
        <Screen title="Song" headerRight={headerRight} isFullWidth>
            <View style={[tw`flex-1`, isLandscape && tw`flex-row`]}>
                {isLandscape && (
                    <View style={tw`flex-1`}>
                        <ScrollView style={tw`grow-0`} contentContainerStyle={tw`pb-2`}>
                            <Sections />
                        </ScrollView>
                        {isTablet && <PadGrid style={tw`mx-3 mb-2 min-h-48`} />}
                    </View>
                )}
                <View style={tw`flex-1`}>
                    <ScrollView>
                        {!isLandscape && <Sections />}
                        <SongList />
                    </ScrollView>
                    {isTablet && !isLandscape && (
                        <View style={tw`h-1/4 px-3 pt-2`}>
                            <PadGrid />
                        </View>
                    )}
                    <SongActions />
                </View>
            </View>
        </Screen>
    );
}
