export { UserSearchScreen as default } from '../../../../../features/explore/user-search-screen.tsx';
