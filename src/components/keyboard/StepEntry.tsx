import { LaneRow } from '@/components/sequencer/LaneRow';
import { PageSelector } from '@/components/sequencer/PageSelector';
import { listRowSpans } from '@/components/sequencer/rowSpans';
import { StepRow } from '@/components/sequencer/StepRow';
import { AppText } from '@/components/ui/AppText';
import { useLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { formatNote } from '@/music/sequencer/notes';
import { createNoteParameter } from '@/music/sequencer/stepParameters';
import { subscribeToEngineEvent } from '@/services/audio/engine';
import { useScene } from '@/stores/scenes/sceneStore';
import { ROOT_NOTE } from '@engine/protocol/limits';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

function useLastKeyNote(): number {
    const [note, setNote] = useState(ROOT_NOTE);
    useEffect(
        () =>
            subscribeToEngineEvent('notePlayed', (event) => {
                if (event.isKey) setNote(event.note);
            }),
        [],
    );
    return note;
}

/** The pad's steps above the piano. A tapped step receives the last key played. */
export function StepEntry({ padIndex }: { padIndex: number }) {
    const { tw, padColors } = useTheme();
    const { isLandscape, isTablet } = useLayout();
    const pad = useScene((scene) => scene.pads[padIndex]);
    const spans = listRowSpans(padIndex, isLandscape || isTablet);
    const note = useLastKeyNote();
    return (
        <View style={[tw`px-1`, isTablet && tw`flex-2`]}>
            <View style={tw`mb-1 flex-row items-center gap-2 px-0.5`}>
                <PageSelector padIndex={padIndex} />
                <AppText
                    variant="caption"
                    weight="medium"
                    tone="secondary"
                    isCompact
                    style={tw`flex-1 pr-1.5 text-right`}>
                    Tap a step to write{' '}
                    <AppText variant="caption" isCompact>
                        {formatNote(note)}
                    </AppText>
                </AppText>
            </View>
            <View role="group" aria-label="Steps">
                {spans.map((span) => (
                    <StepRow
                        key={span.firstColumn}
                        {...span}
                        paintNote={note}
                        style={isTablet ? tw`h-16` : tw`h-11`}
                    />
                ))}
            </View>
            {isTablet && (
                <LaneRow
                    {...spans[0]}
                    parameter={createNoteParameter(pad)}
                    palette={padColors[pad.color]}
                    style={tw`flex-1`}
                />
            )}
        </View>
    );
}
