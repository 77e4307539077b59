import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Stepper } from '@/components/ui/Stepper';
import { Touchable } from '@/components/ui/Touchable';
import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import { moveSongEntry, removeSongEntry, setSongEntryBars } from '@/music/song/song';
import { playSong } from '@/stores/editing/songStore';
import { type DialogChoice, requestChoice } from '@/stores/overlays/dialogStore';
import { editScene, getScene } from '@/stores/scenes/sceneStore';
import { formatCount } from '@/utils/format';
import { MAX_SONG_ENTRY_BARS } from '@engine/protocol/limits';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

async function showEntryOptions(entryIndex: number, title: string): Promise<void> {
    const choices: DialogChoice<'up' | 'down' | 'remove'>[] = [];
    if (entryIndex > 0) choices.push({ value: 'up', label: 'Move up', variant: 'secondary' });
    if (entryIndex < getScene().song.length - 1) {
        choices.push({ value: 'down', label: 'Move down', variant: 'secondary' });
    }
    choices.push({ value: 'remove', label: 'Remove from song', variant: 'destructive' });
    const choice = await requestChoice({ title, choices });
    if (choice === 'remove') editScene((scene) => removeSongEntry(scene, entryIndex));
    if (choice === 'up') editScene((scene) => moveSongEntry(scene, entryIndex, entryIndex - 1));
    if (choice === 'down') editScene((scene) => moveSongEntry(scene, entryIndex, entryIndex + 1));
}

interface SongEntryRowProps {
    entryIndex: number;
    sectionName: string;
    bars: number;
}

export function SongEntryRow({ entryIndex, sectionName, bars }: SongEntryRowProps) {
    const { tw, colors } = useTheme();
    const playingEntryIndex = useStatusSharedValue('songEntryIndex');
    const progress = useStatusSharedValue('songEntryProgress');
    const progressStyle = useAnimatedStyle(() => ({
        transform: [{ scaleX: playingEntryIndex.get() === entryIndex ? progress.get() : 0 }],
    }));
    const partName = `part ${entryIndex + 1}`;
    return (
        <View style={tw`flex-row items-center overflow-hidden rounded-2xl bg-surface`}>
            <Animated.View
                style={[
                    tw`absolute inset-0 bg-accent opacity-25`,
                    { transformOrigin: 'left' },
                    progressStyle,
                ]}
            />
            <Touchable
                aria-label={`Play from ${partName}, ${sectionName}`}
                onPress={() => playSong(entryIndex)}
                style={tw`min-h-14 flex-1 flex-row items-center gap-2.5 rounded-2xl pl-3.5 pr-1`}>
                <Icon name="play" size={16} color={colors.secondary} />
                <AppText weight="semibold" numberOfLines={1} isCompact style={tw`flex-1`}>
                    {sectionName}
                </AppText>
            </Touchable>
            <Stepper
                label={`${partName} length`}
                value={bars}
                min={1}
                max={MAX_SONG_ENTRY_BARS}
                formatValue={(value) => formatCount(value, 'bar')}
                onChange={(value) =>
                    editScene((scene) => setSongEntryBars(scene, entryIndex, value))
                }
                style={tw`min-w-36`}
            />
            <IconButton
                icon="ellipsis-vertical"
                iconSize={18}
                color={colors.secondary}
                label={`Options for ${partName}`}
                onPress={() => void showEntryOptions(entryIndex, sectionName)}
            />
        </View>
    );
}
