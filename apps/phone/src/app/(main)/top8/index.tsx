export { Top8EditorScreen as default } from '../../../features/top8-editor/top8-editor-screen.tsx';
