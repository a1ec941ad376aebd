import { roleLabels, roles, roleSchema, type Role } from '@music-discovery/contract';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip.tsx';
import { TabList } from '../../ui/tab-list.tsx';
import { spacing } from '../../ui/tokens.ts';

interface RoleFilterProps {
  /** Undefined for all roles. */
  role: Role | undefined;
  onRoleChange: (role: Role | undefined) => void;
}

/** The state of a `RoleFilter`. It starts at the route's `role` parameter, so "See all" keeps the filter. */
export function useRoleFilter(): RoleFilterProps {
  const params = useLocalSearchParams();
  const [role, setRole] = useState(roleSchema.safeParse(params.role).data);
  return { role, onRoleChange: setRole };
}

export function RoleFilter({ role: selectedRole, onRoleChange }: RoleFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.filter}
    >
      <TabList style={styles.chips}>
        <Chip
          role="tab"
          label="All"
          isSelected={selectedRole === undefined}
          onPress={() => onRoleChange(undefined)}
        />
        {roles.map((role) => (
          <Chip
            key={role}
            role="tab"
            label={`${roleLabels[role]}s`}
            isSelected={role === selectedRole}
            onPress={() => onRoleChange(role)}
          />
        ))}
      </TabList>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0, marginBottom: 2 },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
