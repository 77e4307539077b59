import { XYField } from '@/components/ui/XYField';
import { DELAY_TIMES } from '@/music/effects/effectParameters';
import { type EffectPosition, INITIAL_EFFECTS, updateEffect } from '@/music/effects/effects';
import { describeEffectAxes, EFFECT_NAMES } from '@/music/effects/effectText';
import { editScene, useScene } from '@/stores/scenes/sceneStore';
import { EFFECT_CURVES } from './effectCurves';

const OPEN_FILTER_X = 0.5;

export function EffectField({ slotIndex, chainIndex }: EffectPosition) {
    const effect = useScene((scene) => scene.effectSlots[slotIndex][chainIndex]);
    const axes = describeEffectAxes(effect);
    const { type } = effect;
    if (type === 'none' || !axes) return null;

    const { x, y } = INITIAL_EFFECTS[type];
    const keyStep = type === 'delay' ? 1 / DELAY_TIMES.length : undefined;
    return (
        <XYField
            label={EFFECT_NAMES[type]}
            axes={{ x: { ...axes.x, keyStep }, y: axes.y }}
            value={effect}
            defaultValue={{ x: type === 'filter' ? OPEN_FILTER_X : x, y }}
            curve={EFFECT_CURVES[type]}
            onChange={(point, gestureId) =>
                editScene(
                    (scene) => updateEffect(scene, { slotIndex, chainIndex }, point),
                    gestureId,
                )
            }
        />
    );
}
