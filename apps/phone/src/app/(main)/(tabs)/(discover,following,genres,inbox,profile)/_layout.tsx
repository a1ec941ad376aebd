export { TabStackLayout as default } from '../../../../navigation/tab-stack-layout.tsx';

export const unstable_settings = {
  discover: { anchor: 'index' },
  following: { anchor: 'following' },
  genres: { anchor: 'genres' },
  inbox: { anchor: 'inbox' },
  profile: { anchor: 'profile' },
};
