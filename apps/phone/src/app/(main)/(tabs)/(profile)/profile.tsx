export { ProfileTabScreen as default } from '../../../../features/profile/profile-screen.tsx';
