export { AddMembersScreen as default } from '../../../../features/chat/add-members-screen.tsx';
