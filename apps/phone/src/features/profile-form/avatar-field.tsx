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
import { useFilePicker } from '../files/use-file-picker.ts';
import type { AvatarValue, ProfileFieldProps } from './profile-form-values.ts';

export function AvatarField({
  control,
  displayName,
}: ProfileFieldProps & { displayName: string }): ReactNode {
  const { mediaPicker } = useDependencies();
  const showToast = useShowToast();
  const { field } = useController({ control, name: 'avatar' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const picker = useFilePicker({
    pickFile: mediaPicker.pickImage,
    onPick: (file) => field.onChange({ url: file.uri, newFile: file } satisfies AvatarValue),
    onError: () => showToast({ message: "We can't open that photo. Pick another one." }),
    deniedTitle: 'Allow photo access',
    deniedMessage:
      'To add a profile photo, allow access to your photos in Settings. We only see the one you pick.',
  });
  const hasPhoto = field.value.url !== null;

  function removePhoto(): void {
    field.onChange({ url: null, newFile: null } satisfies AvatarValue);
  }

  return (
    <View>
      <Pressable
        accessibilityLabel={hasPhoto ? 'Change photo' : 'Add photo'}
        disabled={picker.isPending}
        onPress={hasPhoto ? () => setIsSheetOpen(true) : picker.openPicker}
      >
        <Avatar url={field.value.url} name={displayName} size={88} />
        <View style={styles.badge}>
          <Camera size={size.iconSmall} color={color.onAccent} />
        </View>
      </Pressable>
      <ActionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Profile photo"
        actions={[
          { label: 'Choose another photo', icon: ImageIcon, onPress: picker.openPicker },
          { label: 'Remove photo', icon: Trash, isDestructive: true, onPress: removePhoto },
        ]}
      />
      <PermissionDeniedSheet {...picker.deniedSheetProps} />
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
