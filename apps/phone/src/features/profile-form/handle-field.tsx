import { endpoints, handleSchema, limits, normalizeHandle } from '@music-discovery/contract';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDebouncedValue } from '../../api/use-debounced-value.ts';
import { useUserServices } from '../../session/session-context.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { ProfileFieldProps } from './profile-form-values.ts';

const errorMessages: Record<string, string> = {
  too_small: `Use at least ${limits.minHandleLength} characters.`,
  too_big: `Use at most ${limits.maxHandleLength} characters.`,
  invalid_format: 'Use only a–z, 0–9 and _.',
  taken: 'That handle is taken.',
};

/** Undefined while `handle` is invalid or being checked, and if the check fails. Saving checks it again. */
function useIsHandleAvailable(handle: string): boolean | undefined {
  const { api } = useUserServices();
  const debouncedHandle = useDebouncedValue(handle);
  return useQuery({
    queryKey: ['handleAvailability', handle],
    queryFn: () => api.callEndpoint(endpoints.getHandleAvailability, { params: { handle } }),
    enabled: handle === debouncedHandle && handleSchema.safeParse(handle).success,
  }).data?.isAvailable;
}

export function HandleField({ control }: ProfileFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isDirty },
  } = useController({ control, name: 'handle' });
  const isAvailable = useIsHandleAvailable(value);
  const errorType = isAvailable === false ? 'taken' : error?.type;

  return (
    <TextField
      ref={ref}
      label="Handle"
      hint={`${limits.minHandleLength}–${limits.maxHandleLength} characters: a–z, 0–9 and _`}
      prefix="@"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      keyboardType="ascii-capable"
      value={value}
      onChangeText={(text) => onChange(normalizeHandle(text))}
      onBlur={onBlur}
      errorMessage={errorType && errorMessages[errorType]}
      trailing={isAvailable && isDirty && !error && <AvailableLabel />}
    />
  );
}

function AvailableLabel(): ReactNode {
  useAnnouncement('That handle is available.');

  return (
    <View style={styles.available}>
      <Check size={size.iconInline} color={color.textPrimary} />
      <Text variant="label">Available</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  available: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginLeft: spacing.sm },
});
