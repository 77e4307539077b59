export { ImportSheet as default } from '@/components/library/ImportSheet';
