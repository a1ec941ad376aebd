import { roleLabels, roles } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { toggleItem } from '../../forms/toggle-item.ts';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { Chip } from '../../ui/chip.tsx';
import type { ProfileFieldProps } from './profile-form-values.ts';

/** A listener is a user without roles. */
export function RolesField({ control }: ProfileFieldProps): ReactNode {
  const { field } = useController({ control, name: 'roles' });

  return (
    <ChipGroup label="I'm a" hint="Optional">
      <Chip
        role="checkbox"
        label="Listener"
        isSelected={field.value.length === 0}
        onPress={() => field.onChange([])}
      />
      {roles.map((role) => (
        <Chip
          key={role}
          role="checkbox"
          label={roleLabels[role]}
          isSelected={field.value.includes(role)}
          onPress={() => field.onChange(toggleItem(field.value, role))}
        />
      ))}
    </ChipGroup>
  );
}
