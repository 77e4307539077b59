import type { IconName } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';
import { type Href, router } from 'expo-router';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RoundAction } from './RoundAction';

const DESTINATION_ROWS: { label: string; icon: IconName; href: Href }[][] = [
    [
        { label: 'Library', icon: 'musical-notes-outline', href: '/library' },
        { label: 'Recorder', icon: 'mic-outline', href: '/recorder' },
        { label: 'Resample', icon: 'sync-outline', href: '/resample' },
        { label: 'Keyboard', icon: 'musical-note-outline', href: '/keyboard' },
    ],
    [
        { label: 'Song', icon: 'layers-outline', href: '/song' },
        { label: 'Recordings', icon: 'disc-outline', href: '/recordings' },
        { label: 'Export audio', icon: 'pulse-outline', href: '/export' },
        { label: 'Settings', icon: 'settings-outline', href: '/settings' },
    ],
];

export function SceneMenuDestinations({ style }: { style: StyleProp<ViewStyle> }) {
    const { tw } = useTheme();
    return (
        <View style={style}>
            {DESTINATION_ROWS.map((destinations, rowIndex) => (
                <View key={rowIndex} style={tw`flex-row px-2 pb-1`}>
                    {destinations.map(({ href, ...action }) => (
                        <RoundAction
                            key={action.label}
                            {...action}
                            onPress={() => router.replace(href)}
                        />
                    ))}
                </View>
            ))}
        </View>
    );
}
