export { ScaleSheet as default } from '@/components/keyboard/ScaleSheet';
