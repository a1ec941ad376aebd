import { roleLabels, roles, type Role } from '@music-discovery/contract';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../ui/action-sheet.tsx';
import { MenuRow } from '../../ui/menu-row.tsx';

interface LookingForRowProps {
  role: Role | null;
  onChange: (role: Role | null) => void;
}

function getRoleLabel(role: Role | null): string {
  return role === null ? 'No one' : roleLabels[role];
}

export function LookingForRow({ role: selectedRole, onChange }: LookingForRowProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuRow
        label="Looking for"
        description="Invite collaborators to connect"
        value={getRoleLabel(selectedRole)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Who are you looking for?"
        actions={[null, ...roles].map((role) => ({
          label: getRoleLabel(role),
          isSelected: role === selectedRole,
          onPress: () => onChange(role),
        }))}
      />
    </>
  );
}
