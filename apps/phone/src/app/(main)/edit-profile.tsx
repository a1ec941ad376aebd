export { EditProfileScreen as default } from '../../features/profile-form/edit-profile-screen.tsx';
