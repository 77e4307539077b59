import { SOUND_CREDITS } from '@content/factory';
import { ArticleScreen, type ArticleSection } from './ArticleScreen';

const SECTIONS: ArticleSection[] = [
    { icon: 'musical-notes-outline', title: 'Built-in sounds', text: SOUND_CREDITS.summary },
    { icon: 'people-outline', title: 'Recordings by', text: SOUND_CREDITS.authors.join(', ') },
];

export function SoundCreditsScreen() {
    return <ArticleScreen title="Sound credits" sections={SECTIONS} />;
}
