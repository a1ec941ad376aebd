import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import { AvatarField } from './avatar-field.tsx';
import type { ProfileFieldProps } from './profile-form-values.ts';

/** The avatar, with the name and the handle as they are typed. */
export function ProfilePreview({ control }: ProfileFieldProps): ReactNode {
  const [displayName, handle] = useWatch({ control, name: ['displayName', 'handle'] });

  return (
    <View style={styles.row}>
      <AvatarField control={control} displayName={displayName} />
      <View aria-hidden style={styles.names}>
        <Text variant="title" numberOfLines={2}>
          {displayName.trim() || 'Your name'}
        </Text>
        <Text numberOfLines={1}>@{handle || 'handle'}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1 },
});
