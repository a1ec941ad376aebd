import { useRouter } from 'expo-router';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { StackHeader } from '../../navigation/stack-header.tsx';
import { useCurrentUser } from '../../session/session-context.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';
import { RowGroup } from '../../ui/row-group.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SwitchRow } from '../../ui/switch-row.tsx';
import { spacing } from '../../ui/tokens.ts';
import { DeleteAccountRow } from './delete-account-row.tsx';
import { NotificationSettings } from './notification-settings.tsx';
import { SignOutRow } from './sign-out-row.tsx';
import { useSettings } from './use-settings.ts';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  const { isCurator } = useCurrentUser();
  const { settings, updateSettings } = useSettings();

  return (
    <Screen>
      <StackHeader title="Settings" offlineMessage="Changing a setting needs a connection." />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {isCurator && (
          <View style={styles.rows}>
            <RowGroup>
              <MenuRow
                icon={Award}
                label="Curation"
                description="Reports and featured playlists"
                onPress={() => router.navigate('/curation')}
              />
            </RowGroup>
          </View>
        )}
        <Section title="Notifications">
          <NotificationSettings settings={settings} updateSettings={updateSettings} />
        </Section>
        <Section title="Listening">
          <RowGroup>
            <SwitchRow
              label="Hide explicit songs"
              description="In feeds, lists and search"
              value={settings.isExplicitHidden}
              onValueChange={(isExplicitHidden) => updateSettings({ isExplicitHidden })}
            />
            <MenuRow label="Hidden artists" onPress={() => router.navigate('/settings/hidden-artists')} />
          </RowGroup>
        </Section>
        <Section title="Privacy">
          <RowGroup>
            <SwitchRow
              label="Share usage data"
              description="Plays, likes, uploads and shares. Never your email, name or messages."
              value={settings.isAnalyticsEnabled}
              onValueChange={(isAnalyticsEnabled) => updateSettings({ isAnalyticsEnabled })}
            />
            <MenuRow label="Blocked users" onPress={() => router.navigate('/settings/blocked-users')} />
          </RowGroup>
        </Section>
        <Section title="Account">
          <RowGroup>
            <SignOutRow />
            <DeleteAccountRow />
          </RowGroup>
        </Section>
      </ScrollView>
    </Screen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionHeader title={title} />
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.section },
  rows: { paddingHorizontal: spacing.gutter },
});
