import { Chip } from '@/components/ui/Chip';
import { useIsFirstRender } from '@/hooks/useIsFirstRender';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { selectLibraryCategory, useLibraryTabStore } from '@/stores/library/libraryTabStore';
import { FACTORY_SOUNDS, SOUND_CATEGORIES } from '@content/factory';
import { ScrollView } from 'react-native';
import { SoundList } from './SoundList';

/** null stands for all categories. */
const CATEGORIES = [null, ...SOUND_CATEGORIES];
/** In points: the narrowest chip and its gap. */
const MIN_CHIP_SPACING = 56;

export function BuiltInSounds({ query }: { query: string }) {
    const { tw } = useTheme();
    const { isTablet, width } = useLayout();
    const isFirstRender = useIsFirstRender();
    const selectedCategory = useLibraryTabStore((state) => state.category);
    // A search covers every category.
    if (query.trim()) return <SoundList sounds={FACTORY_SOUNDS} query={query} />;

    const sounds = FACTORY_SOUNDS.filter(
        ({ category }) => selectedCategory === null || category === selectedCategory,
    );
    const chipCount =
        isFirstRender && !isTablet ? Math.ceil(width / MIN_CHIP_SPACING) : CATEGORIES.length;
    return (
        <>
            <ScrollView
                horizontal={!isTablet}
                showsHorizontalScrollIndicator={false}
                style={tw`shrink-0 grow-0`}
                contentContainerStyle={[tw`flex-row gap-x-2 px-4 py-1`, isTablet && tw`flex-wrap`]}>
                {CATEGORIES.slice(0, chipCount).map((category) => (
                    <Chip
                        key={category}
                        label={category ?? 'All'}
                        isSelected={category === selectedCategory}
                        onPress={() => selectLibraryCategory(category)}
                    />
                ))}
            </ScrollView>
            <SoundList key={selectedCategory} sounds={sounds} query={query} />
        </>
    );
}
