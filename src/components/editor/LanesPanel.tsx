import { openPadSettings } from '@/components/pads/padActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/hooks/useTheme';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { EditedPadProps } from './editedPad';
import { EnvelopeLane } from './EnvelopeLane';

export function LanesPanel({ style, ...props }: EditedPadProps & { style: StyleProp<ViewStyle> }) {
    const { tw } = useTheme();
    if (props.sample.kind !== 'loop') {
        return (
            <Card style={[tw`items-center justify-center gap-3`, style]}>
                <AppText
                    variant="detail"
                    tone="secondary"
                    isCompact
                    style={tw`max-w-80 text-center`}>
                    Lanes draw volume and pan over a loop. Set this sample’s type to Loop to use
                    them.
                </AppText>
                <Button
                    label="Pad settings"
                    isCompact
                    variant="secondary"
                    onPress={() => openPadSettings(props.padIndex)}
                />
            </Card>
        );
    }
    return (
        <View style={[tw`gap-1.5`, style]}>
            <EnvelopeLane {...props} kind="volume" />
            <EnvelopeLane {...props} kind="pan" />
        </View>
    );
}
