import { AppText } from '@/components/ui/AppText';
import { Fader } from '@/components/ui/Fader';
import { Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/useTheme';
import { getServices } from '@/services/services';
import { requestConfirmation, showMessage } from '@/stores/overlays/dialogStore';
import { runWithProgress } from '@/stores/overlays/jobProgressStore';
import { showErrorNotice } from '@/stores/overlays/noticeStore';
import { calibrateLatency, type CalibrationResult } from '@/stores/recording/latencyCalibration';
import { updateSettings, useSetting } from '@/stores/settingsStore';
import { formatSigned } from '@/utils/format';
import { RECORDER_CONSTANTS } from '@engine/protocol/recorder';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

const { MAX_LATENCY_OFFSET_MS } = RECORDER_CONSTANTS;

const FAILURE_TEXTS = {
    notHeard: {
        title: 'The clicks were not heard',
        message: 'Turn the volume up, find a quieter spot and try again.',
    },
    denied: {
        title: 'Microphone access is off',
        message: 'Open the Recorder to see how to allow it, then try again.',
    },
    unavailable: { title: 'No microphone found', message: 'Plug one in and try again.' },
};

function formatOffset(offsetMs: number): string {
    return `${formatSigned(offsetMs)} ms`;
}

function describeResult(result: CalibrationResult) {
    if (result.outcome !== 'measured') return FAILURE_TEXTS[result.outcome];
    return {
        title: 'Calibrated',
        message: `The round trip takes ${result.roundTripMs} ms, so the offset is now ${formatOffset(result.offsetMs)}.`,
    };
}

async function runCalibration() {
    const isConfirmed = await requestConfirmation({
        title: 'Calibrate latency',
        message:
            'Beatslate plays a few clicks and listens for them. Turn the volume up and keep quiet. With headphones, hold one against the microphone.',
        confirmLabel: 'Start',
    });
    if (!isConfirmed) return;
    try {
        const result = await runWithProgress('Listening for clicks', calibrateLatency);
        if (result) await showMessage(describeResult(result));
    } catch (error) {
        showErrorNotice(error);
    }
}

/** The rows of Settings that keep Loop-sync takes in time. */
export function LatencySettings() {
    const { tw } = useTheme();
    const { engineHost } = getServices();
    const offsetMs = useSetting('latencyOffsetMs');
    const outputLatencyMs = useSyncExternalStore(engineHost.subscribeToDeviceState, () =>
        Math.round(engineHost.getDeviceState().outputLatencySeconds * 1000),
    );
    return (
        <>
            <Row label="Output latency" value={`${outputLatencyMs} ms`} />
            <Row
                label="Calibrate latency"
                detail="Times clicks through the microphone"
                hasChevron
                onPress={runCalibration}
            />
            <View style={tw`px-5 py-2`}>
                <Fader
                    label="Recording offset"
                    value={offsetMs}
                    min={-MAX_LATENCY_OFFSET_MS}
                    max={MAX_LATENCY_OFFSET_MS}
                    step={1}
                    defaultValue={0}
                    formatValue={formatOffset}
                    onChange={(latencyOffsetMs) => updateSettings({ latencyOffsetMs })}
                />
                <AppText variant="detail" tone="secondary">
                    Raise it if your loops and overdubs land late, and lower it if they land early.
                </AppText>
            </View>
        </>
    );
}
