import { AppText } from '@/components/ui/AppText';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/hooks/useTheme';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList } from 'react-native';

/** Imported on demand, so that the texts are not part of the web app's first download. */
async function loadLicences() {
    return (await import('@/generated/licences.json')).licences;
}

/** Licences are wrapped for 80 columns. This leaves only the breaks between paragraphs. */
function unwrapParagraphs(text: string): string {
    return text
        .split(/\n\s*\n/)
        .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
        .join('\n\n');
}

function LicenceRow({ name, licence, text }: { name: string; licence: string; text: string }) {
    const { tw, colors } = useTheme();
    const [isExpanded, setIsExpanded] = useState(false);
    const chevron = isExpanded ? 'chevron-up' : 'chevron-down';
    return (
        <>
            <Row
                label={name}
                detail={licence}
                aria-expanded={isExpanded}
                accessory={<Icon name={chevron} size={20} color={colors.secondary} />}
                onPress={() => setIsExpanded(!isExpanded)}
            />
            {isExpanded && (
                <AppText variant="detail" tone="secondary" style={tw`px-5 pb-4`}>
                    {unwrapParagraphs(text)}
                </AppText>
            )}
        </>
    );
}

export function LicencesScreen() {
    const { data, status, refetch } = useQuery({
        queryKey: ['licences'],
        queryFn: loadLicences,
        networkMode: 'always',
    });
    return (
        <Screen title="Open-source licences">
            {status === 'pending' && <LoadingState label="Loading licences" />}
            {status === 'error' && (
                <ErrorState
                    title="The licences could not be loaded"
                    onRetry={() => void refetch()}
                />
            )}
            {status === 'success' && (
                <FlatList
                    data={data}
                    keyExtractor={({ name }) => name}
                    renderItem={({ item }) => <LicenceRow {...item} />}
                />
            )}
        </Screen>
    );
}
