export { SuggestionsScreen as default } from '../../../../../features/explore/suggestions-screen.tsx';
