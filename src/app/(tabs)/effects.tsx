export { EffectsScreen as default } from '@/components/effects/EffectsScreen';
