export { OpenCallsScreen as default } from '../../../../../features/explore/open-calls-screen.tsx';
