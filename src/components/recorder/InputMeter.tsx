import { AppText } from '@/components/ui/AppText';
import { useStatusSharedValue, useStatusState } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import { convertDbToMeterFraction, convertGainToDb } from '@/utils/decibels';
import { formatSigned } from '@/utils/format';
import { RECORDER_CONSTANTS } from '@engine/protocol/recorder';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

const METER_RANGE_DB = 60;
const { TRIGGER_THRESHOLD_DB } = RECORDER_CONSTANTS;

export function InputMeter({ isTriggerMode }: { isTriggerMode: boolean }) {
    const { tw, colors, padColors } = useTheme();
    const level = useStatusSharedValue('inputLevel');
    const isClipping = useStatusState('isInputClipping') !== 0;
    const fillStyle = useAnimatedStyle(() => ({
        transform: [
            { scaleX: convertDbToMeterFraction(convertGainToDb(level.get()), METER_RANGE_DB) },
        ],
    }));
    const thresholdStyle = {
        left: `${100 * convertDbToMeterFraction(TRIGGER_THRESHOLD_DB, METER_RANGE_DB)}%`,
    } as const;

    return (
        <View
            accessible
            role="img"
            aria-label={isClipping ? 'Input level, too loud' : 'Input level'}
            style={tw`gap-1.5`}>
            <View style={tw`h-4 justify-center`}>
                <View style={tw`h-2 overflow-hidden rounded-full bg-line`}>
                    <Animated.View
                        style={[
                            tw`flex-1`,
                            {
                                transformOrigin: 'left',
                                backgroundColor: isClipping ? colors.accent : padColors.green.text,
                            },
                            fillStyle,
                        ]}
                    />
                </View>
                <View
                    style={[
                        tw`absolute h-4 w-0.5 rounded-full`,
                        isTriggerMode ? tw`bg-primary` : tw`bg-secondary`,
                        thresholdStyle,
                    ]}
                />
            </View>
            <View style={tw`flex-row justify-between`}>
                <AppText variant="caption" tone="secondary" isCompact>
                    Input
                </AppText>
                <AppText
                    variant="caption"
                    tone={isTriggerMode ? 'primary' : 'secondary'}
                    isCompact
                    style={[tw`absolute -ml-20 w-40 text-center`, thresholdStyle]}>
                    {`${isTriggerMode ? 'Starts at ' : ''}${formatSigned(TRIGGER_THRESHOLD_DB)} dB`}
                </AppText>
                <AppText variant="caption" tone={isClipping ? 'accentText' : 'secondary'} isCompact>
                    {isClipping ? 'Too loud' : '0 dB'}
                </AppText>
            </View>
        </View>
    );
}
