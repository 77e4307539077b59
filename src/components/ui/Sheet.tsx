import { useDocumentTitle } from '@/hooks/useDocumentTitle';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { navigateBack } from '@/utils/navigation';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalPanel } from './ModalPanel';
import { Scrim } from './Scrim';

const ENTRY_OFFSET = 16;
const SETTLE_TIMING = { duration: 160 };
const DISMISS_DISTANCE = 90;
/** In points per second. */
const DISMISS_VELOCITY = 900;

interface SheetProps {
    title: string;
    children: ReactNode;
    /** Stays in view below the scrolling content. */
    footer?: ReactNode;
    /** Pass false if the content is a list that scrolls itself. */
    isScrollable?: boolean;
}

/** The panel of a transparent-modal route. Content is edge to edge, as rows expect. */
export function Sheet({ title, children, footer, isScrollable = true }: SheetProps) {
    const { tw, colors } = useTheme();
    const { isTablet, isShort } = useLayout();
    const insets = useSafeAreaInsets();
    const isFocused = useIsFocused();
    const offset = useSharedValue(ENTRY_OFFSET);
    useDocumentTitle(title);

    useEffect(() => offset.set(withTiming(0, SETTLE_TIMING)), [offset]);

    const drag = Gesture.Pan()
        .activeOffsetY([-8, 8])
        .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }, isSuccess) => {
            const isDismissal = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
            if (isSuccess && isDismissal) scheduleOnRN(navigateBack);
            else offset.set(withTiming(0, SETTLE_TIMING));
        });
    const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={[
                tw`flex-1 items-center overflow-hidden`,
                isTablet ? tw`justify-center` : tw`justify-end`,
                {
                    paddingTop: insets.top + 16,
                    paddingLeft: insets.left,
                    paddingRight: insets.right,
                },
            ]}>
            <Scrim onPress={navigateBack} />
            <Animated.View
                style={[
                    tw`w-full shrink`,
                    isShort ? tw`max-w-180` : tw`max-w-140`,
                    isTablet && tw`mb-6`,
                    offsetStyle,
                ]}>
                <ModalPanel
                    label={title}
                    isActive={isFocused}
                    onDismiss={navigateBack}
                    style={[
                        tw`shrink overflow-hidden rounded-t-[20px] bg-surface`,
                        isTablet ? tw`rounded-b-[20px]` : { paddingBottom: insets.bottom },
                    ]}>
                    <GestureDetector gesture={drag}>
                        <View style={tw`px-2 pb-1 pt-2`}>
                            <View style={tw`h-1 w-10 self-center rounded-full bg-line`} />
                            <View style={tw`flex-row items-center gap-1 pl-12`}>
                                <AppText
                                    role="heading"
                                    variant="heading"
                                    numberOfLines={1}

                                    isCompact
                                    style={tw`flex-1 text-center`}>
                                    {title}
                                </AppText>
                                <IconButton
                                    icon="close"
                                    label="Close"
                                    color={colors.secondary}
                                    onPress={navigateBack}
                                />
                            </View>
                        </View>
                    </GestureDetector>
                    {isScrollable ? (
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            style={tw`grow-0`}
                            contentContainerStyle={tw`pb-4`}>
                            {children}
                        </ScrollView>
                    ) : (
                        children
                    )}
                    {footer && (
                        <View style={tw`gap-2 border-t border-raised px-5 py-3`}>{footer}</View>
                    )}
                </ModalPanel>
            </Animated.View>
        </KeyboardAvoidingView>
    );
}
