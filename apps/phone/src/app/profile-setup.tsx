export { ProfileSetupScreen as default } from '../features/profile-form/profile-setup-screen.tsx';
