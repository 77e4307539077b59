import { ArticleScreen, type ArticleSection } from './ArticleScreen';

const SECTIONS: ArticleSection[] = [
    {
        icon: 'phone-portrait-outline',
        title: 'Your music stays with you',
        text: 'Scenes, samples and recordings are stored on this device, and in its backups if you make any. Beatslate sends them nowhere unless you export or share them. It has no account, analytics or ad network.',
    },
    {
        icon: 'cloud-download-outline',
        title: 'What goes online',
        text: 'Only two things: requests to the scene catalogue when you open it, and requests to your app store to buy, restore or check the full version.',
    },
    {
        icon: 'mic-outline',
        title: 'The microphone',
        text: 'It is on only while the Recorder is open, a take is running or you calibrate latency.',
    },
];

export function PrivacyScreen() {
    return <ArticleScreen title="Privacy" sections={SECTIONS} />;
}
