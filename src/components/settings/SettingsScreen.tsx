import { LatencySettings } from '@/components/recorder/LatencySettings';
import { AppText } from '@/components/ui/AppText';
import { Fader } from '@/components/ui/Fader';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { Wordmark } from '@/components/ui/Wordmark';
import { useTheme } from '@/hooks/useTheme';
import { DEFAULT_SETTINGS, updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { formatPercent } from '@/utils/formatLevels';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Platform, View } from 'react-native';
import { EditionSettings } from './EditionSettings';
import { StorageUsage } from './StorageUsage';

const APPEARANCE_OPTIONS = [
    { value: 'dark', label: 'Dark' },
    { value: 'light', label: 'Light' },
    { value: 'system', label: 'System' },
] as const;

const ABOUT_LINKS = [
    { href: '/settings/guide', icon: 'book-outline', label: 'Quick guide' },
    { href: '/settings/privacy', icon: 'shield-checkmark-outline', label: 'Privacy' },
    { href: '/settings/credits', icon: 'musical-notes-outline', label: 'Sound credits' },
    { href: '/settings/licences', icon: 'code-slash-outline', label: 'Open-source licences' },
] as const;

export function SettingsScreen() {
    const { tw } = useTheme();
    const settings = useSettingsStore();
    return (
        <Screen title="Settings" isScrollable>
            <SectionHeader title="Appearance" />
            <SegmentedControl
                label="Appearance"
                options={APPEARANCE_OPTIONS}
                value={settings.appearance}
                onChange={(appearance) => updateSettings({ appearance })}
                style={tw`mx-5 mb-2`}
            />
            <SectionHeader title="Controls" />
            {Platform.OS === 'web' ? (
                <ToggleRow
                    label="Pad keys"
                    detail="Letter and number keys play pads"
                    value={settings.arePadKeysEnabled}
                    onChange={(arePadKeysEnabled) => updateSettings({ arePadKeysEnabled })}
                />
            ) : (
                <ToggleRow
                    label="Haptics"
                    detail="Buttons give a light tap"
                    value={settings.isHapticsEnabled}
                    onChange={(isHapticsEnabled) => updateSettings({ isHapticsEnabled })}
                />
            )}
            <SectionHeader title="Audio" />
            <Fader
                label="Metronome level"
                value={settings.metronomeLevel}
                min={0}
                max={1}
                step={0.05}
                defaultValue={DEFAULT_SETTINGS.metronomeLevel}
                formatValue={formatPercent}
                onChange={(metronomeLevel) => updateSettings({ metronomeLevel })}
                style={tw`mx-5 mt-2`}
            />
            <LatencySettings />
            <SectionHeader title="Storage used" />
            <StorageUsage />
            <SectionHeader title="Edition" />
            <EditionSettings />
            <SectionHeader title="About" />
            {ABOUT_LINKS.map(({ href, ...link }) => (
                <Row key={href} {...link} hasChevron onPress={() => router.navigate(href)} />
            ))}
            <View style={tw`items-center gap-1 pt-6`}>
                <Wordmark />
                <AppText variant="detail" tone="secondary">
                    Version {Constants.expoConfig?.version}
                </AppText>
            </View>
        </Screen>
    );
}
