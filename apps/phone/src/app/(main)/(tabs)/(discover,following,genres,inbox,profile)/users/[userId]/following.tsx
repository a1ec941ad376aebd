export { FolloweesScreen as default } from '../../../../../../features/profile/follow-list-screens.tsx';
