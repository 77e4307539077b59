import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { getServices } from '@/services/services';
import { selectPad } from '@/stores/editing/selectionStore';
import { useSampleLoadStore } from '@/stores/playback/sampleLoadStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

interface ProblemProps {
    message: string;
    actionLabel: string;
    onAction: () => void;
}

function Problem({ message, actionLabel, onAction }: ProblemProps) {
    const { tw, colors } = useTheme();
    useAnnouncement(message);
    return (
        <View
            role="alert"
            style={tw`mx-3 mt-2 flex-row items-center gap-2 rounded-2xl bg-surface pl-3`}>
            <Icon name="alert-circle" size={20} color={colors.accentText} />
            <AppText variant="detail" isCompact style={tw`flex-1 py-1`}>
                {message}
            </AppText>
            <Button label={actionLabel} isCompact variant="link" onPress={onAction} />
        </View>
    );
}

/** Explains why the app or a pad is silent, for as long as it is. */
export function AudioProblemBar() {
    const { engineHost } = getServices();
    const hasOutputFailed = useSyncExternalStore(
        engineHost.subscribeToDeviceState,
        () => engineHost.getDeviceState().output === 'failed',
    );
    const errorsByHash = useSampleLoadStore(useShallow((state) => state.errorsByHash));
    const padIndex = useScene(({ pads }) =>
        pads.findIndex(({ sample }) => sample !== null && sample.hash in errorsByHash),
    );
    const failedHash = useScene(({ pads }) => pads[padIndex]?.sample?.hash);

    if (hasOutputFailed) {
        return (
            <Problem
                message="Audio could not start. Check your speakers or headphones."
                actionLabel="Retry"
                onAction={() => void engineHost.startOutput()}
            />
        );
    }
    if (!failedHash) return null;
    return (
        <Problem
            message={`Pad ${padIndex + 1} is silent. ${errorsByHash[failedHash]}`}
            actionLabel="Replace"
            onAction={() => {
                selectPad(padIndex);
                router.navigate('/library');
            }}
        />
    );
}
