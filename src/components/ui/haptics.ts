import { getSetting } from '@/stores/settingsStore';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

export function triggerHaptic(): void {
    if (Platform.OS === 'web' || !getSetting('isHapticsEnabled')) return;
    // A device without a vibrator may reject, and the feedback is optional.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
