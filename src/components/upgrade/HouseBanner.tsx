import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Logo } from '@/components/ui/Wordmark';
import { useTheme } from '@/hooks/useTheme';
import type { AdBannerProps } from '@/services/ads/AdBanner';
import { View } from 'react-native';

/** The app's only advertisement is for its own full version. */
export function HouseBanner({ onUpgradePress }: AdBannerProps) {
    const { tw, colors } = useTheme();
    return (
        <Touchable
            aria-label="Upgrade to save and export your music"
            style={tw`h-11 w-full max-w-140 justify-center self-center px-3`}
            onPress={onUpgradePress}>
            <View style={tw`h-9 flex-row items-center gap-2 rounded-full bg-surface pl-3 pr-2`}>
                <Logo size={18} />
                <AppText variant="caption" isCompact numberOfLines={1} style={tw`flex-1`}>
                    Save and export your music
                </AppText>
                <View style={tw`flex-row items-center gap-0.5`}>
                    <AppText variant="caption" tone="accentText" isCompact>
                        Upgrade
                    </AppText>
                    <Icon name="chevron-forward" size={14} color={colors.accentText} />
                </View>
            </View>
        </Touchable>
    );
}
