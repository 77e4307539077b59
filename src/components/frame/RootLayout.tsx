import { SingleInstanceGuard } from '@/components/scenes/SingleInstanceGuard';
import { FONT_ASSETS } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';
import { resumeInterruptedAudio } from '@/stores/playback/audioLifecycle';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DocumentStyle } from './DocumentStyle';
import { RootStack } from './RootStack';
import { StartupGate } from './StartupGate';

export function RootLayout() {
    const { tw, colors, scheme } = useTheme();
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    useEffect(() => void setBackgroundColorAsync(colors.ground), [colors.ground]);

    return (
        <GestureHandlerRootView onTouchStart={resumeInterruptedAudio} style={tw`flex-1 bg-ground`}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <DocumentStyle />
            <SingleInstanceGuard>
                <StartupGate areFontsSettled={areFontsLoaded || fontError !== null}>
                    <RootStack />
                </StartupGate>
            </SingleInstanceGuard>
        </GestureHandlerRootView>
    );
}
