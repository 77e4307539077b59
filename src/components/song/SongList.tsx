import { Chip } from '@/components/ui/Chip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useTheme } from '@/hooks/useTheme';
import { getBarsSeconds } from '@/music/samples/loops';
import { appendSongEntry, countSongBars } from '@/music/song/song';
import { editScene, useScene } from '@/stores/scenes/sceneStore';
import { formatClockTime, formatCount } from '@/utils/format';
import { MAX_SONG_ENTRY_COUNT } from '@engine/protocol/limits';
import { View } from 'react-native';
import { Hint } from '@/components/ui/Hint';
import { SongEntryRow } from './SongEntryRow';

export function SongList() {
    const { tw } = useTheme();
    const song = useScene((scene) => scene.song);
    const sections = useScene((scene) => scene.sections);
    const bpm = useScene((scene) => scene.bpm);
    const bars = countSongBars(song);
    const duration = formatClockTime(getBarsSeconds(bars, bpm));
    return (
        <>
            <SectionHeader
                title={bars > 0 ? `Order · ${formatCount(bars, 'bar')} · ${duration}` : 'Order'}
            />
            {song.length === 0 && (
                <Hint text="Add sections in the order they should play, and give each a number of bars." />
            )}
            <View style={tw`gap-2 px-4 pt-1`}>
                {song.map((entry, entryIndex) => (
                    <SongEntryRow
                        key={entryIndex}
                        entryIndex={entryIndex}
                        sectionName={sections[entry.sectionIndex].name}
                        bars={entry.bars}
                    />
                ))}
                <View style={tw`flex-row flex-wrap gap-x-2`}>
                    {sections.map(({ name }, sectionIndex) => (
                        <Chip
                            key={sectionIndex}
                            label={name}
                            aria-label={`Add ${name} to the song`}
                            icon="add"
                            disabled={song.length >= MAX_SONG_ENTRY_COUNT}
                            onPress={() =>
                                editScene((scene) => appendSongEntry(scene, sectionIndex))
                            }
                            style={tw`max-w-full`}
                        />
                    ))}
                </View>
            </View>
        </>
    );
}
