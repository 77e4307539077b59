export { ResampleSheet as default } from '@/components/export/ResampleSheet';
