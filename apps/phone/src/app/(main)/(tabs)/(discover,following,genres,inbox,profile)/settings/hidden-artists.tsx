export { HiddenArtistsScreen as default } from '../../../../../features/settings/hidden-artists-screen.tsx';
