import { useFileDrop } from '@/components/library/useFileDrop';
import { Icon } from '@/components/ui/Icon';
import { pointerStyles } from '@/components/ui/pointerStyles';
import { useStatusState } from '@/hooks/useEngineStatus';
import { useTheme } from '@/hooks/useTheme';
import { getPadName, isPadSilenced } from '@/music/pad';
import { useIsEditingPads } from '@/stores/editing/padEditModeStore';
import { useIsPadSelected } from '@/stores/editing/selectionStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { createActivationProps } from '@/utils/inputProps';
import { ENUMS } from '@engine/protocol/enums';
import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { LoadedPadFace } from './LoadedPadFace';
import { activatePad, openPadSettings } from './padActions';
import type { PadSize } from './PadFace';
import { PLAY_MODE_LABELS } from './padLabels';
import { usePadGesture } from './usePadGesture';

interface PadButtonProps extends PadSize {
    padIndex: number;
    /** Half the gap between pads. It is part of the touch target, so no hit falls between two. */
    inset: number;
}

export function PadButton({ padIndex, inset, width, height }: PadButtonProps) {
    const { tw, colors, padColors } = useTheme();
    const pad = useScene((scene) => scene.pads[padIndex]);
    const isSilenced = useScene(({ pads }) => isPadSilenced(pads, padIndex));
    const isSelected = useIsPadSelected(padIndex);
    const isEditing = useIsEditingPads();
    const state = ENUMS.PadState[useStatusState('padState', padIndex)];
    const gesture = usePadGesture(padIndex, {
        isPlayable: pad.sample !== null && !isEditing,
        height,
    });
    const viewRef = useRef<View>(null);
    const isDropTarget = useFileDrop(viewRef, padIndex);

    const borderRadius = Math.min(16, Math.min(width, height) / 5);
    const isDashed = state === 'queued' || isEditing || isDropTarget;
    const label = [
        `Pad ${padIndex + 1}`,
        getPadName(pad),
        PLAY_MODE_LABELS[pad.playMode],
        pad.sample ? state : 'empty',
    ].join(', ');

    return (
        <GestureDetector gesture={gesture}>
            <View
                ref={viewRef}
                accessible
                role="button"
                aria-label={label}
                accessibilityHint={isSilenced ? 'Muted' : undefined}
                {...createActivationProps(() => activatePad(padIndex))}
                accessibilityActions={[{ name: 'openSettings', label: 'Pad settings' }]}
                onAccessibilityAction={() => openPadSettings(padIndex)}
                style={[tw`flex-1`, { padding: inset, borderRadius, cursor: 'pointer' }]}>
                <View
                    aria-hidden
                    style={[tw`flex-1 overflow-hidden`, { borderRadius }, pointerStyles.none]}>
                    {pad.sample ? (
                        <LoadedPadFace {...{ padIndex, pad, state, isSilenced, width, height }} />
                    ) : (
                        <View
                            style={[
                                tw`flex-1 items-center justify-center border border-line`,
                                { borderRadius },
                            ]}>
                            <Icon name="add" color={colors.secondary} />
                        </View>
                    )}
                    {(isSelected || isDashed) && (
                        <View
                            style={[
                                tw`absolute inset-0 border-2`,
                                isDashed && tw`border-dashed`,
                                { borderRadius },
                                {
                                    borderColor: isSelected
                                        ? colors.primary
                                        : padColors[pad.color].text,
                                },
                            ]}
                        />
                    )}
                </View>
            </View>
        </GestureDetector>
    );
}
