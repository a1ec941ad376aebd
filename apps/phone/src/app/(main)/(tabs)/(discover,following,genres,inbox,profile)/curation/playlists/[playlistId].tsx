export { PlaylistEditorScreen as default } from '../../../../../../features/curation/playlist-editor-screen.tsx';
