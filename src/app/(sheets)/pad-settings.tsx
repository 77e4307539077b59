export { PadSettingsSheet as default } from '@/components/pads/PadSettingsSheet';
