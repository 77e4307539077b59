export { RecorderScreen as default } from '@/components/recorder/RecorderScreen';
