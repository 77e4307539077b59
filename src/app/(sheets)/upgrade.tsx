export { UpgradeSheet as default } from '@/components/upgrade/UpgradeSheet';
