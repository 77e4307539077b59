import { ArticleScreen, type ArticleSection } from './ArticleScreen';

const SECTIONS: ArticleSection[] = [
    {
        icon: 'grid-outline',
        title: 'Play',
        text: 'Tap a Loop pad to start it and again to stop it. A pulsing pad is waiting for the next beat or bar; tap it to cancel. Hold a pad, or use the pencil, for its sample, mode and start option. Hold Stop to cut the echoes.',
    },
    {
        icon: 'stats-chart-outline',
        title: 'Make a beat',
        text: 'In the Sequencer, pick a track and paint steps. Each pad has four variations. You can also play the pads while recording steps, or play first and tap Capture to keep what you just did.',
    },
    {
        icon: 'mic-outline',
        title: 'Sample',
        text: 'Tap an empty pad to open the library. From there, import WAV files or record with the microphone: freely, from the first loud sound, or as a loop in time with the scene.',
    },
    {
        icon: 'cut-outline',
        title: 'Chop',
        text: 'The Editor trims, tunes, reverses and shapes the selected pad while it plays. Slice a loop, then send the slices to pads or to a pattern that you can reorder.',
    },
    {
        icon: 'flash-outline',
        title: 'Remix',
        text: 'Each of the four effect slots holds up to two effects. Send pads to a slot and move its field with one hand while the other plays. Double-tap any knob, fader or field to reset it.',
    },
    {
        icon: 'share-outline',
        title: 'Finish',
        text: 'The scene menu leads to Song, where sections chain into a track, and to Resample and Export. The record button beside Play captures a whole live set.',
    },
];

export function GuideScreen() {
    return <ArticleScreen title="Quick guide" sections={SECTIONS} />;
}
