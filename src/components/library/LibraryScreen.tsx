import { PadGrid } from '@/components/pads/PadGrid';
import { PadSelector } from '@/components/pads/PadSelector';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { SelectOption } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { TextTabs } from '@/components/ui/TextTabs';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { setEditingPads } from '@/stores/editing/padEditModeStore';
import { useSelectedPadIndex } from '@/stores/editing/selectionStore';
import {
    type LibraryTab,
    selectLibraryTab,
    useLibraryTabStore,
} from '@/stores/library/libraryTabStore';
import { stopPreview } from '@/stores/library/previewStore';
import { useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';
import { BuiltInSounds } from './BuiltInSounds';
import { DirectorySounds } from './DirectorySounds';
import { openRecorder, pickAndImportWavs } from './libraryActions';
import { useHasPadPane } from './useHasPadPane';
import { UserSounds } from './UserSounds';

const TAB_OPTIONS: SelectOption<LibraryTab>[] = [
    { value: 'builtin', label: 'Built-in' },
    { value: 'imported', label: 'Imported' },
    { value: 'recorded', label: 'Recordings' },
    { value: 'companion', label: 'Companion loops' },
    { value: 'device', label: 'Device files' },
];

/** First words only, so that all five tabs fit an upright phone. */
const SHORT_TAB_OPTIONS = TAB_OPTIONS.map(({ value, label }) => ({
    value,
    label: label.split(' ')[0],
    spokenLabel: label,
}));

function TabSounds({ tab, query }: { tab: LibraryTab; query: string }) {
    if (tab === 'builtin') return <BuiltInSounds query={query} />;
    if (tab === 'companion' || tab === 'device')
        return <DirectorySounds purpose={tab} query={query} />;
    return <UserSounds sourceType={tab} query={query} />;
}

function SoundBrowser() {
    const { tw } = useTheme();
    const { isTablet, isLandscape } = useLayout();
    const tab = useLibraryTabStore((state) => state.tab);
    const [query, setQuery] = useState('');
    const deferredQuery = useDeferredValue(query);
    return (
        <View style={tw`flex-3`}>
            <TextField
                label="Search sounds"
                placeholder="Search sounds"
                isLabelHidden
                icon="search"
                inputMode="search"
                autoCorrect={false}
                value={query}
                onChangeText={setQuery}
                style={tw`px-4`}
            />
            <TextTabs
                label="Sources"
                options={isTablet || isLandscape ? TAB_OPTIONS : SHORT_TAB_OPTIONS}
                isCompact={!isTablet}
                value={tab}
                onChange={selectLibraryTab}
                style={isTablet && tw`border-b border-raised`}
            />
            <TabSounds key={tab} tab={tab} query={deferredQuery} />
        </View>
    );
}

function TargetPads() {
    const { tw } = useTheme();
    const { isLandscape } = useLayout();
    const hasPadPane = useHasPadPane();
    const padIndex = useSelectedPadIndex();
    if (!hasPadPane) {
        return (
            <View style={tw`flex-row items-center gap-2 border-t border-raised py-1 pl-4`}>
                <AppText variant="caption" tone="secondary" isCompact>
                    Use on
                </AppText>
                <PadSelector style={tw`flex-1`} />
            </View>
        );
    }
    return (
        <View style={[tw`flex-2 px-3 pb-2`, !isLandscape && tw`border-t border-raised`]}>
            <AppText variant="label" tone="secondary" style={tw`px-1 py-2`}>
                Sounds go to pad {padIndex + 1}
            </AppText>
            <PadGrid />
        </View>
    );
}

export function LibraryScreen() {
    const { tw } = useTheme();
    const { isLandscape } = useLayout();
    // A sound that was just chosen should be playable, here and on return.
    useEffect(() => setEditingPads(false), []);
    useEffect(() => stopPreview, []);

    const headerActions = (
        <View style={tw`flex-row gap-2`}>
            <IconButton icon="mic" variant="filled" label="Record a sound" onPress={openRecorder} />
            <Button label="Import WAV" isCompact onPress={() => void pickAndImportWavs()} />
        </View>
    );
    return (
        <Screen title="Library" headerRight={headerActions} isFullWidth>
            <View style={[tw`flex-1`, isLandscape && tw`flex-row`]}>
                <SoundBrowser />
                <TargetPads />
            </View>
        </Screen>
    );
}
