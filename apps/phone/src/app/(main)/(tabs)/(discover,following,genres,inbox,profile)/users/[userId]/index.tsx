export { UserScreen as default } from '../../../../../../features/profile/profile-screen.tsx';
