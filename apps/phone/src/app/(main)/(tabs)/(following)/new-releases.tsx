export { NewReleasesScreen as default } from '../../../../features/following/new-releases-screen.tsx';
