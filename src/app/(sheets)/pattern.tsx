export { PatternSheet as default } from '@/components/sequencer/PatternSheet';
