import { TransportBar } from '@/components/transport/TransportBar';
import { BannerSlot } from '@/components/upgrade/BannerSlot';
import { SwipeContext } from '@/contexts/SwipeContext';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { defaultTabsSlotRender, TabSlot } from 'expo-router/ui';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AudioProblemBar } from './AudioProblemBar';
import { RetainedTab } from './RetainedTab';
import { TabBar } from './TabBar';
import { useTabSwipe } from './useTabSwipe';

export function TabContent() {
    const { tw } = useTheme();
    const { isLandscape } = useLayout();
    const { swipeGesture, swipeStyle } = useTabSwipe();

    return (
        <SafeAreaView style={tw`flex-1 bg-ground`}>
            <SwipeContext value={[swipeGesture]}>
                <GestureDetector gesture={swipeGesture} touchAction="pan-y">
                    <View style={tw`flex-1 overflow-hidden`}>
                        <TransportBar />
                        <AudioProblemBar />
                        <Animated.View role="main" style={[tw`flex-1`, swipeStyle]}>
                            <TabSlot
                                style={tw`shrink basis-0`}
                                renderFn={(tab, options) => (
                                    <RetainedTab isVisible={options.isFocused}>
                                        {defaultTabsSlotRender(tab, options)}
                                    </RetainedTab>
                                )}
                            />
                        </Animated.View>
                        <View
                            role="navigation"
                            style={
                                isLandscape &&
                                tw`flex-row-reverse items-center border-t border-raised`
                            }>
                            <BannerSlot />
                            <TabBar style={isLandscape ? tw`flex-1` : tw`border-t border-raised`} />
                        </View>
                    </View>
                </GestureDetector>
            </SwipeContext>
        </SafeAreaView>
    );
}
