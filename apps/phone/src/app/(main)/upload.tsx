export { UploadScreen as default } from '../../features/upload/upload-screen.tsx';
