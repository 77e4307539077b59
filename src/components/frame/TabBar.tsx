import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useDocumentTitle } from '@/hooks/useDocumentTitle';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import Feather from '@expo/vector-icons/Feather';
import { useTabTrigger } from 'expo-router/ui';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { type Tab, TABS } from './tabs';

function TabButton({ tab }: { tab: Tab }) {
    const { tw, colors } = useTheme();
    const { isShort } = useLayout();
    const { trigger, switchTab } = useTabTrigger({ name: tab.name });
    const isFocused = Boolean(trigger?.isFocused);
    const color = isFocused ? colors.primary : colors.secondary;

    return (
        <Touchable
            role="tab"
            aria-label={tab.label}
            aria-selected={isFocused}
            onPress={() => switchTab(tab.name, {})}
            style={[
                tw`max-w-36 flex-1 items-center justify-center rounded-xl`,
                isShort ? tw`h-11` : tw`h-14`,
            ]}>
            {isFocused && <View style={tw`absolute -top-px h-0.5 w-8 rounded-full bg-accent`} />}
            <Feather aria-hidden name={tab.icon} size={22} color={color} />
            {!isShort && (
                <AppText variant="caption" color={color} isCompact style={tw`mt-0.5 text-[10px]`}>
                    {tab.label}
                </AppText>
            )}
        </Touchable>
    );
}

export function TabBar({ style }: { style?: StyleProp<ViewStyle> }) {
    const { tw } = useTheme();
    const { getTrigger } = useTabTrigger({ name: TABS[0].name });
    const focusedTab = TABS.find(({ name }) => getTrigger(name)?.isFocused) ?? TABS[0];
    useDocumentTitle(focusedTab.label);
    return (
        <View role="tablist" aria-label="Screens" style={[tw`flex-row justify-center`, style]}>
            {TABS.map((tab) => (
                <TabButton key={tab.name} tab={tab} />
            ))}
        </View>
    );
}
