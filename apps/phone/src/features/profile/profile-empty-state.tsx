import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { FollowArtistsState, NoLikesState } from '../following/empty-states.tsx';

const otherUserTexts = {
  tracks: { title: 'No tracks yet', message: 'Followers are the first to hear a new one.' },
  likes: { title: 'No liked songs yet', message: 'Songs that they like will appear here.' },
  followees: { title: 'Not following anyone yet', message: 'People that they follow will appear here.' },
  followers: { title: 'No followers yet', message: 'You could be the first.' },
};

interface ProfileEmptyStateProps {
  listName: keyof typeof otherUserTexts;
  isOwn: boolean;
}

export function ProfileEmptyState({ listName, isOwn }: ProfileEmptyStateProps): ReactNode {
  const router = useRouter();
  const { title, message } = otherUserTexts[listName];
  if (!isOwn) return <EmptyState title={title} message={message} />;

  switch (listName) {
    case 'tracks':
      return (
        <EmptyState
          title={title}
          message="Publish one, and listeners hear it in Discover within seconds."
          action={{ label: 'Upload a track', onPress: () => router.navigate('/upload') }}
        />
      );
    case 'likes':
      return <NoLikesState />;
    case 'followees':
      return <FollowArtistsState title={title} />;
    case 'followers':
      return <EmptyState title={title} message="Share your profile so that people can find you." />;
  }
}
