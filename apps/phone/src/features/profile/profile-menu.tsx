import type { Profile } from '@music-discovery/contract';
import { useNavigation } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../ui/action-sheet.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ReportSheet } from '../reports/report-sheet.tsx';
import { BlockUserSheet } from '../users/block-user-sheet.tsx';

/** Report and Block, for another user's profile. */
export function ProfileMenu({ profile }: { profile: Profile }): ReactNode {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function closeProfileScreen(): void {
    // The user can have left already, while the request was pending.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton icon={Ellipsis} accessibilityLabel="More options" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={profile.displayName}
        actions={[
          { label: 'Report profile', icon: Flag, onPress: () => setOpenSheet('report') },
          { label: 'Block', icon: Ban, isDestructive: true, onPress: () => setOpenSheet('block') },
        ]}
      />
      <ReportSheet target={{ userId: profile.id }} isOpen={openSheet === 'report'} onClose={closeSheet} />
      <BlockUserSheet
        user={profile}
        isOpen={openSheet === 'block'}
        onClose={closeSheet}
        onBlocked={closeProfileScreen}
      />
    </>
  );
}
