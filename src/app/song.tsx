export { SongScreen as default } from '@/components/song/SongScreen';
