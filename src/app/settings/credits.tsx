export { SoundCreditsScreen as default } from '@/components/settings/SoundCreditsScreen';
