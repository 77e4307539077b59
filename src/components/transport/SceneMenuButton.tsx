import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { selectHasUnsavedEdits, useScene, useSceneStore } from '@/stores/scenes/sceneStore';
import { router } from 'expo-router';
import { View } from 'react-native';

export function SceneMenuButton({ hasName }: { hasName: boolean }) {
    const { tw } = useTheme();
    const sceneName = useScene((scene) => scene.name);
    const hasUnsavedEdits = useSceneStore(selectHasUnsavedEdits);
    return (
        <View style={tw`shrink`}>
            <Touchable
                aria-label="Scene menu"
                onPress={() => router.navigate('/scene-menu')}
                style={tw`h-11 flex-row items-center gap-2 rounded-full bg-raised px-[11px]`}>
                <Icon name="menu" size={22} />
                {hasName && (
                    <AppText weight="semibold" numberOfLines={1} isCompact style={tw`shrink pr-2`}>
                        {sceneName}
                    </AppText>
                )}
            </Touchable>
            {hasUnsavedEdits && (
                <View
                    accessible
                    role="img"
                    aria-label="Unsaved edits"
                    style={tw`absolute right-0 top-0 h-3.5 w-3.5 rounded-full border-2 border-ground bg-accent`}
                />
            )}
        </View>
    );
}
