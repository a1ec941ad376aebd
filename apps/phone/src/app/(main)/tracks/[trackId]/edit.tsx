export { EditTrackScreen as default } from '../../../../features/track-form/edit-track-screen.tsx';
