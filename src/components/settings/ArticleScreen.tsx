import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/hooks/useTheme';
import { View } from 'react-native';

export interface ArticleSection {
    icon: IconName;
    title: string;
    text: string;
}

export function ArticleScreen({ title, sections }: { title: string; sections: ArticleSection[] }) {
    const { tw, colors } = useTheme();
    return (
        <Screen title={title} isScrollable>
            {sections.map((section) => (
                <Card key={section.title} style={tw`mx-4 mb-3 gap-2`}>
                    <View style={tw`flex-row items-center gap-2`}>
                        <Icon name={section.icon} size={20} color={colors.accentText} />
                        <AppText role="heading" aria-level={2} variant="heading" style={tw`flex-1`}>
                            {section.title}
                        </AppText>
                    </View>
                    <AppText weight="regular" tone="secondary">
                        {section.text}
                    </AppText>
                </Card>
            ))}
        </Screen>
    );
}
