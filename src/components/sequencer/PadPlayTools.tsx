import { IconButton } from '@/components/ui/IconButton';
import { useTheme } from '@/hooks/useTheme';
import {
    captureLastPhrase,
    toggleStepRecording,
    useIsRecordingSteps,
} from '@/stores/editing/stepRecordingStore';
import { useScene } from '@/stores/scenes/sceneStore';
import { router } from 'expo-router';
import { View } from 'react-native';
import { CaptureIcon, MetronomeIcon, RecordStepsIcon } from './toolIcons';

/** Record steps, Capture and the play options, for any screen with pads or keys. */
export function PadPlayTools() {
    const { tw, colors } = useTheme();
    const isRecording = useIsRecordingSteps();
    const hasNoteRepeat = useScene((scene) => scene.noteRepeat !== null);
    return (
        <View style={tw`flex-row`}>
            <IconButton
                icon={RecordStepsIcon}
                label="Record steps"
                variant={isRecording ? 'accent' : 'plain'}
                isSelected={isRecording}
                onPress={toggleStepRecording}
            />
            <IconButton icon={CaptureIcon} label="Capture" onPress={captureLastPhrase} />
            <IconButton
                icon={hasNoteRepeat ? 'repeat' : MetronomeIcon}
                label="Play options"
                color={hasNoteRepeat ? colors.accentText : undefined}
                onPress={() => router.navigate('/play-options')}
            />
        </View>
    );
}
