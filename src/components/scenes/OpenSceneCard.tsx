import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/hooks/useTheme';
import { formatTempo } from '@/music/tempo/tempo';
import { summarizeScene } from '@/services/scenes/sceneSummary';
import { useIsFullEdition } from '@/stores/editions/editionStore';
import { saveScene, saveSceneAs } from '@/stores/scenes/sceneSaving';
import { selectHasUnsavedEdits, useScene, useSceneStore } from '@/stores/scenes/sceneStore';
import { View } from 'react-native';
import { SceneThumbnail } from './SceneThumbnail';

export function OpenSceneCard() {
    const { tw } = useTheme();
    const { name, bpm, pads } = summarizeScene(useScene((scene) => scene));
    const hasUnsavedEdits = useSceneStore(selectHasUnsavedEdits);
    const lockIcon = useIsFullEdition() ? undefined : 'lock-closed';
    return (
        <Card style={tw`mx-5 mt-2 flex-row flex-wrap items-center gap-4`}>
            <View style={tw`grow basis-64 flex-row items-center gap-4`}>
                <SceneThumbnail pads={pads} size={68} />
                <View style={tw`flex-1`}>
                    <AppText variant="caption" tone={hasUnsavedEdits ? 'accentText' : 'secondary'}>
                        {hasUnsavedEdits ? 'Open, with unsaved edits' : 'Open now'}
                    </AppText>
                    <AppText variant="heading" numberOfLines={2}>
                        {name}
                    </AppText>
                    <AppText variant="detail" tone="secondary">
                        {formatTempo(bpm)}
                    </AppText>
                </View>
            </View>
            <View style={tw`grow basis-60 flex-row gap-2`}>
                <Button label="Save" icon={lockIcon} style={tw`flex-1`} onPress={saveScene} />
                <Button
                    label="Save As"
                    icon={lockIcon}
                    variant="secondary"
                    style={tw`flex-1`}
                    onPress={saveSceneAs}
                />
            </View>
        </Card>
    );
}
