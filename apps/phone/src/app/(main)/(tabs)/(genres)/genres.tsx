export { GenresScreen as default } from '../../../../features/genres/genres-screen.tsx';
