export { TempoSheet as default } from '@/components/transport/TempoSheet';
