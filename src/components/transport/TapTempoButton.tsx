import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { tapTempo, useIsTempoLocked } from '@/stores/playback/transportStore';
import { createActivationProps } from '@/utils/inputProps';
import { createPressTimeProps } from './pressTimeProps';

const INPUT_PROPS = {
    ...createPressTimeProps(tapTempo),
    ...createActivationProps(() => tapTempo(performance.now())),
};

export function TapTempoButton() {
    const { tw } = useTheme();
    const isTempoLocked = useIsTempoLocked();
    return (
        <Touchable
            aria-label="Tap tempo"
            disabled={isTempoLocked}
            {...INPUT_PROPS}
            style={tw`h-11 w-12 items-center justify-center rounded-r-full pr-1`}>
            <AppText variant="label" isCompact>
                Tap
            </AppText>
        </Touchable>
    );
}
