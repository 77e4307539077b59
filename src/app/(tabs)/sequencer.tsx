export { SequencerScreen as default } from '@/components/sequencer/SequencerScreen';
