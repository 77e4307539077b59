import { ProgressRing } from '@/components/pads/ProgressRing';
import { AlertText } from '@/components/ui/AlertText';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useStatusSharedValue } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import { usePreviewStore } from '@/stores/library/previewStore';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

const DISC_SIZE = 40;

interface SoundRowProps {
    previewKey: string;
    name: string;
    detail: string;
    onPreview: () => void;
    onUse: () => void;
    onOpenMenu?: () => void;
}

function PreviewRing() {
    const { tw, colors } = useTheme();
    const previewProgress = useStatusSharedValue('previewProgress');
    const progress = useDerivedValue(() => Math.max(0, previewProgress.get()));
    return (
        <View style={tw`absolute`}>
            <ProgressRing size={DISC_SIZE} color={colors.accentText} progress={progress} />
        </View>
    );
}

export function SoundRow({
    previewKey,
    name,
    detail,
    onPreview,
    onUse,
    onOpenMenu,
}: SoundRowProps) {
    const { tw } = useTheme();
    const preview = usePreviewStore((state) => (state.key === previewKey ? state : null));

    return (
        <View style={[tw`flex-row items-center pr-4`, preview && tw`bg-surface`]}>
            <Touchable
                aria-label={`Preview ${name}`}
                accessibilityHint={detail}
                onPress={onPreview}
                style={tw`min-h-15 flex-1 flex-row items-center gap-3 py-2 pl-4 pr-2`}>
                <View style={tw`h-10 w-10 items-center justify-center rounded-full bg-raised`}>
                    {preview && <PreviewRing />}
                    <Icon name={preview?.isLooping ? 'stop' : 'play'} size={16} />
                </View>
                <View style={tw`flex-1`}>
                    <AppText numberOfLines={2}>{name}</AppText>
                    {preview?.errorMessage ? (
                        <AlertText message={preview.errorMessage} />
                    ) : (
                        <AppText variant="detail" tone="secondary">
                            {detail}
                        </AppText>
                    )}
                </View>
            </Touchable>
            {onOpenMenu && (
                <IconButton
                    icon="ellipsis-horizontal"
                    label={`Options for ${name}`}
                    onPress={onOpenMenu}
                />
            )}
            <Chip label="Use" aria-label={`Use ${name}`} onPress={onUse} />
        </View>
    );
}
