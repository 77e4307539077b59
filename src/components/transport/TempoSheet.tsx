import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Fader } from '@/components/ui/Fader';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/hooks/useTheme';
import { DEFAULT_BPM } from '@/music/scene';
import { applyChanges } from '@/music/sceneEdits';
import { formatTempo } from '@/music/tempo/tempo';
import { createGestureId } from '@/stores/editing/gestureIds';
import { setTempo } from '@/stores/playback/transportStore';
import { editScene, type GestureId, useScene, useSceneStore } from '@/stores/scenes/sceneStore';
import { navigateBack } from '@/utils/navigation';
import { MAX_BPM, MAX_SWING, MIN_BPM } from '@engine/protocol/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { BpmField } from './BpmField';

function setSwing(swing: number, gestureId: GestureId | null) {
    editScene((scene) => applyChanges(scene, { swing }), gestureId);
}

export function TempoSheet() {
    const { tw } = useTheme();
    const bpm = useScene((scene) => scene.bpm);
    const swing = useScene((scene) => scene.swing);
    const savedBpm = useSceneStore((state) => state.savedScene?.bpm ?? DEFAULT_BPM);
    const [typingGestureId] = useState(createGestureId);

    return (
        <Sheet
            title="Tempo"
            footer={<Button label="Done" variant="secondary" onPress={navigateBack} />}>
            <View style={tw`gap-4 px-5 pt-2`}>
                <View style={tw`flex-row gap-4`}>
                    <IconButton
                        variant="filled"
                        icon="remove"
                        label="Slower"
                        onPress={() => setTempo(Math.ceil(bpm) - 1)}
                        style={tw`mt-2.5`}
                    />
                    <BpmField
                        label="BPM"
                        isProminent
                        bpm={bpm}
                        onChange={(typedBpm) => setTempo(typedBpm, typingGestureId)}
                        onSubmit={navigateBack}
                        style={tw`flex-1`}
                    />

                    <IconButton
                        variant="filled"
                        icon="add"
                        label="Faster"
                        onPress={() => setTempo(Math.floor(bpm) + 1)}
                        style={tw`mt-2.5`}
                    />
                </View>
                <View>
                    <Fader
                        label="Tempo"
                        isBare
                        value={bpm}
                        min={MIN_BPM}
                        max={MAX_BPM}
                        step={1}
                        defaultValue={savedBpm}
                        formatValue={formatTempo}
                        onChange={setTempo}
                    />
                    <View aria-hidden style={tw`flex-row justify-between px-2.5`}>
                        {[MIN_BPM, 'BPM', MAX_BPM].map((text) => (
                            <AppText key={text} variant="caption" tone="secondary">
                                {text}
                            </AppText>
                        ))}
                    </View>
                </View>
                <Fader
                    label="Swing"
                    value={swing}
                    min={0}
                    max={MAX_SWING}
                    step={1}
                    defaultValue={0}
                    formatValue={(value) => `${value}%`}
                    onChange={setSwing}
                />
            </View>
        </Sheet>
    );
}
