import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Disc3 from 'lucide-react-native/icons/disc-3';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import type { ColorValue } from 'react-native';
import { useInboxCounts } from '../features/chat/use-inbox.ts';
import { MiniPlayer } from '../features/song/mini-player.tsx';
import { TabBar } from '../ui/tab-bar.tsx';

function createIconRenderer(Icon: LucideIcon): (props: { color: ColorValue; size: number }) => ReactNode {
  return ({ color, size }) => <Icon color={color} size={size} />;
}

export function TabsLayout(): ReactNode {
  const { incomingRequestCount, unreadMessageCount } = useInboxCounts();

  return (
    <Tabs
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <TabBar {...props} />
        </>
      )}
    >
      <Tabs.Screen
        name="(discover)"
        options={{ title: 'Discover', tabBarIcon: createIconRenderer(AudioLines) }}
      />
      <Tabs.Screen
        name="(following)"
        options={{ title: 'Following', tabBarIcon: createIconRenderer(UsersRound) }}
      />
      <Tabs.Screen name="(genres)" options={{ title: 'Genres', tabBarIcon: createIconRenderer(Disc3) }} />
      <Tabs.Screen
        name="(inbox)"
        options={{
          title: 'Inbox',
          tabBarIcon: createIconRenderer(MessageCircle),
          tabBarBadge: incomingRequestCount + unreadMessageCount,
        }}
      />
      <Tabs.Screen
        name="(profile)"
        options={{ title: 'Profile', tabBarIcon: createIconRenderer(CircleUserRound) }}
      />
    </Tabs>
  );
}
