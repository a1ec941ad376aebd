export { SharedLinkScreen as default } from '../../features/links/shared-link-screen.tsx';
