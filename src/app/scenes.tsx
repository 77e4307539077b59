export { SceneBrowser as default } from '@/components/scenes/SceneBrowser';
