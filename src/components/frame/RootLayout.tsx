import { useTheme } from '@/hooks/useTheme';
import { resumeInterruptedAudio } from '@/stores/playback/audioLifecycle';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DocumentStyle } from './DocumentStyle';
import { RootStack } from './RootStack';
import { StartupGate } from './StartupGate';

export function RootLayout() {
    const { tw, colors, scheme } = useTheme();
    useEffect(() => void setBackgroundColorAsync(colors.ground), [colors.ground]);

    return (
        <GestureHandlerRootView onTouchStart={resumeInterruptedAudio} style={tw`flex-1 bg-ground`}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <DocumentStyle />
            <StartupGate>
                <RootStack />
            </StartupGate>
        </GestureHandlerRootView>
    );
}
