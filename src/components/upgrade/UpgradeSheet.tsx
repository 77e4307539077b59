import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import {
    type GatedAction,
    getPendingGatedAction,
    settleGatedAction,
} from '@/stores/editions/editionGate';
import { subscribeToEdition, useIsFullEdition } from '@/stores/editions/editionStore';
import { showNotice } from '@/stores/overlays/noticeStore';
import { navigateBack } from '@/utils/navigation';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { PurchaseControls } from './PurchaseControls';

const GATE_MESSAGES: Record<GatedAction, string> = {
    saveScene: 'Saving a scene needs the full version.',
    duplicateScene: 'Duplicating a scene needs the full version.',
    exportScene: 'Exporting a scene needs the full version.',
    exportAudio: 'Exporting audio needs the full version.',
    useRecordings: 'Using recorded sessions needs the full version.',
};

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
    { icon: 'save', title: 'Save your scenes', detail: 'Take them to any device' },
    { icon: 'mic', title: 'Keep every recording', detail: 'Takes, loops and live sets' },
    { icon: 'share', title: 'Export and share', detail: 'Mixes and stems as WAV' },
    { icon: 'eye-off', title: 'No ads', detail: 'More room for the pads' },
];

function Benefit({ icon, title, detail }: (typeof BENEFITS)[number]) {
    const { tw, colors } = useTheme();
    return (
        <View style={tw`grow basis-56 flex-row items-center gap-3`}>
            <View style={tw`h-12 w-12 items-center justify-center rounded-2xl bg-accent/20`}>
                <Icon name={icon} size={22} color={colors.accentText} />
            </View>
            <View style={tw`flex-1`}>
                <AppText weight="semibold">{title}</AppText>
                <AppText variant="detail" tone="secondary">
                    {detail}
                </AppText>
            </View>
        </View>
    );
}

function closeOnUpgrade(isFull: boolean): void {
    if (!isFull) return;
    showNotice('Full version unlocked. Thank you!');
    navigateBack();
}

export function UpgradeSheet() {
    const { tw } = useTheme();
    const { isShort } = useLayout();
    const isFull = useIsFullEdition();
    const [gatedAction] = useState(getPendingGatedAction);
    const offer = gatedAction ? GATE_MESSAGES[gatedAction] : 'Pay once. No subscription.';

    // A subscription also catches a pending purchase that is approved while the sheet is open.
    useEffect(() => subscribeToEdition(closeOnUpgrade), []);
    useEffect(() => settleGatedAction, []);

    return (
        <Sheet
            title="Full version"
            footer={
                isFull ? (
                    <Button label="Done" size="large" onPress={navigateBack} />
                ) : (
                    <PurchaseControls />
                )
            }>
            <View style={tw`gap-1 px-5 pb-5`}>
                {!isShort && (
                    <AppText variant="display" isCompact style={[tw`pt-2`, { letterSpacing: -1 }]}>
                        Keep your music
                    </AppText>
                )}
                <AppText weight="regular" tone="secondary">
                    {isFull ? 'You have the full version.' : offer}
                </AppText>
            </View>
            <View style={tw`flex-row flex-wrap gap-3 px-5`}>
                {BENEFITS.map((benefit) => (
                    <Benefit key={benefit.title} {...benefit} />
                ))}
            </View>
        </Sheet>
    );
}
