import { IconButton } from '@/components/ui/IconButton';
import { usePadIdentity } from '@/hooks/usePadIdentity';
import { useTheme } from '@/hooks/useTheme';
import { auditionPad, stopAudition } from '@/stores/playback/audition';
import { useSampleLoadStore } from '@/stores/playback/sampleLoadStore';
import { View } from 'react-native';
import type { EditedPadProps } from './editedPad';

export function AuditionButtons({ padIndex, sample }: EditedPadProps) {
    const { tw } = useTheme();
    const { palette } = usePadIdentity(padIndex);
    const isLoading = useSampleLoadStore((state) => state.loadingHashes.includes(sample.hash));
    return (
        <View style={[tw`flex-row rounded-full`, { backgroundColor: palette.tint }]}>
            <IconButton
                icon="volume-high"
                label="Audition"
                color={palette.onLit}
                disabled={isLoading}
                onPressIn={() => auditionPad(padIndex)}
                style={{ backgroundColor: palette.lit }}
            />
            <IconButton
                icon="stop"
                iconSize={16}
                label="Stop audition"
                color={palette.text}
                onPressIn={stopAudition}
            />
        </View>
    );
}
