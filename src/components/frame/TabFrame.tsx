import { useTabsWithTriggers } from 'expo-router/ui';
import { TabContent } from './TabContent';
import { TABS } from './tabs';

const TRIGGERS = TABS.map(({ name, href }) => ({ type: 'internal' as const, name, href }));

export function TabFrame() {
    const { NavigationContent } = useTabsWithTriggers({ triggers: TRIGGERS });
    return (
        <NavigationContent>
            <TabContent />
        </NavigationContent>
    );
}
