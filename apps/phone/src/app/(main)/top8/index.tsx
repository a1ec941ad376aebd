export { Top8EditorScreen as default } from '../../../features/top8/top8-editor-screen.tsx';
