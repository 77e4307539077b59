export { MixerScreen as default } from '@/components/mixer/MixerScreen';
