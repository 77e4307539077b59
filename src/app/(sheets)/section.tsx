export { SectionSheet as default } from '@/components/song/SectionSheet';
