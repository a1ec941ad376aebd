export { SongScreen as default } from '../../../../features/song/song-screen.tsx';
