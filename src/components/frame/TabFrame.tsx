import { useTheme } from '@/hooks/useTheme';
import { TabList, Tabs, TabTrigger } from 'expo-router/ui';
import { TabContent } from './TabContent';
import { TABS } from './tabs';

export function TabFrame() {
    const { tw } = useTheme();
    return (
        <Tabs>
            <TabContent />
            {/* This list only declares the routes. TabBar draws their buttons. */}
            <TabList style={tw`hidden`}>
                {TABS.map(({ name, href }) => (
                    <TabTrigger key={name} name={name} href={href} />
                ))}
            </TabList>
        </Tabs>
    );
}
