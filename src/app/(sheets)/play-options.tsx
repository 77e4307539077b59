export { PlayOptionsSheet as default } from '@/components/sequencer/PlayOptionsSheet';
