export { GuideScreen as default } from '@/components/settings/GuideScreen';
