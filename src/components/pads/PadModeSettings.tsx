import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTheme } from '@/hooks/useTheme';
import type { Pad } from '@/music/pad';
import { updatePad } from '@/music/sceneEdits';
import { editScene } from '@/stores/scenes/sceneStore';
import type { PlayMode } from '@engine/protocol/enums';
import { changePlayMode } from './changePlayMode';
import { createOptions, PLAY_MODE_LABELS, START_MODE_LABELS } from './padLabels';

const PLAY_MODE_HINTS: Record<PlayMode, string> = {
    loop: 'A tap starts or stops its loop or its steps.',
    oneShot: 'A tap plays the sample to its end.',
    direct: 'The sample plays while you hold the pad.',
};

export function PadModeSettings({ padIndex, pad }: { padIndex: number; pad: Pad }) {
    const { tw } = useTheme();
    return (
        <>
            <SectionHeader title="Play mode" />
            <SegmentedControl
                label="Play mode"
                options={createOptions(PLAY_MODE_LABELS)}
                value={pad.playMode}
                onChange={(playMode) => void changePlayMode(padIndex, playMode)}
                style={tw`mx-5`}
            />
            <AppText variant="detail" tone="secondary" style={tw`px-5 pt-2`}>
                {PLAY_MODE_HINTS[pad.playMode]}
            </AppText>
            <SectionHeader title="Start" />
            <SegmentedControl
                label="Start option"
                options={createOptions(START_MODE_LABELS)}
                value={pad.startMode}
                onChange={(startMode) =>
                    editScene((scene) => updatePad(scene, padIndex, { startMode }))
                }
                style={tw`mx-5 mb-3`}
            />
        </>
    );
}
