import { PadSelector } from '@/components/pads/PadSelector';
import { EmptyTrack } from '@/components/sequencer/EmptyTrack';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTabListener } from '@/contexts/TabVisibilityContext';
import { useLayout } from '@/hooks/useLayout';
import { useOverview } from '@/hooks/useSampleAnalysis';
import { useTheme } from '@/hooks/useTheme';
import { useEditorStore } from '@/stores/editing/editorStore';
import { useSelectedPadIndex } from '@/stores/editing/selectionStore';
import { stopAudition } from '@/stores/playback/audition';
import { useScene } from '@/stores/scenes/sceneStore';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { AuditionButtons } from './AuditionButtons';
import type { EditedPadProps } from './editedPad';
import { PhoneEditor } from './PhoneEditor';
import { TabletEditor } from './TabletEditor';
import { Waveform } from './Waveform';

/** In points. A window whose shorter side is less shows one tool at a time. */
const MIN_ALL_TOOLS_SIDE = 700;

function SampleEditor({ showsAllTools, ...props }: EditedPadProps & { showsAllTools: boolean }) {
    const { tw } = useTheme();
    const { overview, error, refetch } = useOverview(props.sample);
    useEffect(() => {
        useEditorStore.setState({ focusFrame: null });
        return stopAudition;
    }, [props.padIndex, props.sample.hash]);
    useTabListener('hide', stopAudition);

    if (error) {
        return (
            <View role="alert" style={tw`flex-1`}>
                <EmptyState
                    icon="alert-circle-outline"
                    title="This sound can’t be opened"
                    message={error.message}
                    action={{
                        label: 'Choose a sound',
                        onPress: () => router.navigate('/library'),
                    }}>
                    <Button label="Retry" variant="plain" onPress={() => void refetch()} />
                </EmptyState>
            </View>
        );
    }
    const Layout = showsAllTools ? TabletEditor : PhoneEditor;
    return <Layout {...props} waveform={<Waveform {...props} overview={overview} />} />;
}

export function EditorScreen() {
    const { tw } = useTheme();
    const { width, height } = useLayout();
    const padIndex = useSelectedPadIndex();
    const sample = useScene((scene) => scene.pads[padIndex].sample);
    const showsAllTools = Math.min(width, height) >= MIN_ALL_TOOLS_SIDE;
    return (
        <View style={tw`flex-1`}>
            <View style={[tw`flex-row`, showsAllTools && tw`gap-2 pr-2`]}>
                <PadSelector style={tw`flex-1`} />
                {sample && showsAllTools && <AuditionButtons padIndex={padIndex} sample={sample} />}
            </View>
            {sample ? (
                <SampleEditor padIndex={padIndex} sample={sample} showsAllTools={showsAllTools} />
            ) : (
                <EmptyTrack
                    padIndex={padIndex}
                    message="Give it a sound to trim, shape and slice."
                />
            )}
        </View>
    );
}
