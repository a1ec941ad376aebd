import { useRouter } from 'expo-router';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { PagedListView } from '../../lists/paged-list-view.tsx';
import { OfflineBanner } from '../../offline/offline-banner.tsx';
import { useUserServices } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useConversations } from '../chat/use-inbox.ts';
import { ConnectionsCard } from './connections-card.tsx';
import { ConversationRow } from './conversation-row.tsx';

export function InboxScreen(): ReactNode {
  const router = useRouter();
  const { chat } = useUserServices();
  const conversations = useConversations();

  return (
    <Screen>
      <ScreenHeader
        title="Inbox"
        actions={
          <Button
            label="New group"
            variant="secondary"
            icon={SquarePen}
            onPress={() => router.navigate('/conversations/new')}
          />
        }
      />
      <OfflineBanner message="Messages will be sent when you reconnect." />
      <PagedListView
        list={conversations}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
        ListHeaderComponent={<ConnectionsCard />}
        refetchHeader={chat.refreshChat}
        placeholderThumbnail="avatar"
        errorMessage="Can't load your chats"
        emptyState={
          <EmptyState
            title="No chats yet"
            message="Connect with someone to swap songs and ideas."
            action={{ label: 'Find people', onPress: () => router.navigate('/explore') }}
          />
        }
      />
    </Screen>
  );
}
