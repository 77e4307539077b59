export { KeyboardScreen as default } from '@/components/keyboard/KeyboardScreen';
