export { NewGroupScreen as default } from '../../../features/chat/new-group-screen.tsx';
