export { ExportSheet as default } from '@/components/export/ExportSheet';
