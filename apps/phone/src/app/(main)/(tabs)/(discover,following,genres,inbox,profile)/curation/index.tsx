export { CurationScreen as default } from '../../../../../features/curation/curation-screen.tsx';
