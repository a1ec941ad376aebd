export { AddMembersScreen as default } from '../../../../features/groups/add-members-screen.tsx';
