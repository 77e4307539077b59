export { SceneMenu as default } from '@/components/scenes/SceneMenu';
