export { LikedTracksScreen as default } from '../../../../features/following/liked-tracks-screen.tsx';
