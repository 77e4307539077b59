import { useTheme } from '@/hooks/useTheme';
import { dismissNotice, useCurrentNotice } from '@/stores/overlays/noticeStore';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { pointerStyles } from './pointerStyles';
import { WindowOverlay } from './WindowOverlay';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar or a header. */
const EDGE_OFFSET = 60;

export function NoticeHost() {
    const { tw, colors } = useTheme();
    const insets = useSafeAreaInsets();
    const notice = useCurrentNotice();
    // Touches pass through a notice, and other routes have their main button at the bottom.
    const edge = useSegments()[0] === '(tabs)' ? 'bottom' : 'top';

    useEffect(() => {
        if (!notice) return;
        AccessibilityInfo.announceForAccessibility(notice.message);
        const durationMs = notice.isError || notice.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
        const timer = setTimeout(dismissNotice, durationMs);
        return () => clearTimeout(timer);
    }, [notice]);

    if (!notice) return null;
    const { message, isError, action } = notice;
    return (
        <WindowOverlay isModal={false}>
            <View
                style={[
                    tw`absolute inset-x-3 items-center`,
                    pointerStyles.childrenOnly,
                    { [edge]: insets[edge] + EDGE_OFFSET },
                ]}>
                <View
                    role="alert"
                    style={[
                        tw`w-full max-w-120 flex-row items-center rounded-2xl border border-line bg-raised`,
                        pointerStyles.childrenOnly,
                    ]}>
                    <View
                        style={[
                            tw`flex-1 flex-row items-center gap-2 px-4 py-2.5`,
                            pointerStyles.none,
                        ]}>
                        {isError && (
                            <Icon name="alert-circle" size={20} color={colors.accentText} />
                        )}
                        <AppText variant="label" weight="medium" style={tw`shrink`}>
                            {message}
                        </AppText>
                    </View>
                    {action && (
                        <Button
                            label={action.label}
                            variant="link"
                            onPress={() => {
                                dismissNotice();
                                action.onPress();
                            }}
                        />
                    )}
                </View>
            </View>
        </WindowOverlay>
    );
}
