export { MyTracksScreen as default } from '../../../../features/my-tracks/my-tracks-screen.tsx';
