import { AppText } from '@/components/ui/AppText';
import { createToggleProps } from '@/components/ui/toggleProps';
import { Touchable } from '@/components/ui/Touchable';
import { useCoarseStatus } from '@/hooks/useCoarseStatus';
import { useTheme } from '@/hooks/useTheme';
import { toggleSessionRecording, useSessionStore } from '@/stores/recording/sessionStore';
import { formatClockTime } from '@/utils/format';
import { ActivityIndicator, View } from 'react-native';

const SECONDS_PER_HOUR = 3600;

function ElapsedTime() {
    const { tw } = useTheme();
    const seconds = useCoarseStatus('sessionSeconds', 1);
    return (
        <AppText
            variant="caption"
            tone="accentText"
            allowFontScaling={false}
            isTabular
            style={seconds >= SECONDS_PER_HOUR && tw`text-[10px]`}>
            {formatClockTime(seconds)}
        </AppText>
    );
}

/** The transport's 44×44 button, which records the master output. */
export function RecordSessionButton() {
    const { tw, colors } = useTheme();
    const phase = useSessionStore((state) => state.phase);
    const isActive = phase !== 'idle';
    return (
        <Touchable
            aria-label="Record session"
            aria-busy={phase === 'finishing'}
            {...createToggleProps(isActive)}
            onPress={toggleSessionRecording}
            style={[
                tw`h-11 w-11 items-center justify-center`,
                isActive ? tw`gap-0.5 rounded-xl border border-accent` : tw`rounded-full bg-raised`,
            ]}>
            {phase === 'idle' && <View style={tw`h-4 w-4 rounded-full bg-accent`} />}
            {phase === 'recording' && (
                <>
                    <View style={tw`mt-1 h-3 w-3 rounded-sm bg-accent`} />
                    <ElapsedTime />
                </>
            )}
            {phase === 'finishing' && <ActivityIndicator aria-hidden color={colors.accentText} />}
        </Touchable>
    );
}
