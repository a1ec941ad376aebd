import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies.ts';
import { ActionSheet } from '../../ui/action-sheet.tsx';
import { Avatar } from '../../ui/avatar.tsx';
import { PermissionDeniedSheet } from '../../ui/permission-denied-sheet.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { color, radius, size, spacing } from '../../ui/tokens.ts';
import type { AvatarValue, ProfileFieldProps } from './profile-form-values.ts';

export function AvatarField({
  control,
  displayName,
}: ProfileFieldProps & { displayName: string }): ReactNode {
  const { mediaPicker } = useDependencies();
  const showToast = useShowToast();
  const { field } = useController({ control, name: 'avatar' });
  const [openSheet, setOpenSheet] = useState<'actions' | 'permission' | null>(null);
  const hasPhoto = field.value.url !== null;

  async function pickPhoto(): Promise<void> {
    try {
      const result = await mediaPicker.pickImage();
      if (result.status === 'picked')
        field.onChange({ url: result.file.uri, newFile: result.file } satisfies AvatarValue);
      if (result.status === 'denied') setOpenSheet('permission');
    } catch {
      showToast({ message: "We can't open that photo. Pick another one." });
    }
  }

  function removePhoto(): void {
    field.onChange({ url: null, newFile: null } satisfies AvatarValue);
  }

  return (
    <View>
      <Pressable
        accessibilityLabel={hasPhoto ? 'Change photo' : 'Add photo'}
        onPress={() => (hasPhoto ? setOpenSheet('actions') : void pickPhoto())}
      >
        <Avatar url={field.value.url} name={displayName} size={88} />
        <View style={styles.badge}>
          <Camera size={size.iconSmall} color={color.onAccent} />
        </View>
      </Pressable>
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={() => setOpenSheet(null)}
        title="Profile photo"
        actions={[
          { label: 'Choose another photo', icon: ImageIcon, onPress: () => void pickPhoto() },
          { label: 'Remove photo', icon: Trash, isDestructive: true, onPress: removePhoto },
        ]}
      />
      <PermissionDeniedSheet
        isOpen={openSheet === 'permission'}
        onClose={() => setOpenSheet(null)}
        title="Allow photo access"
        message="To add a profile photo, allow access to your photos in Settings. We only see the one you pick."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -2,
    padding: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: color.surfaceInverse,
  },
});
