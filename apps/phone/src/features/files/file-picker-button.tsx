import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { PermissionDeniedSheet } from '../../ui/permission-denied-sheet.tsx';
import type { FilePicker } from './use-file-picker.ts';

type FilePickerButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'size' | 'icon'> & {
  picker: FilePicker;
};

export function FilePickerButton({ picker, ...buttonProps }: FilePickerButtonProps): ReactNode {
  return (
    <>
      <InlineError message={picker.errorMessage} />
      <Button {...buttonProps} isLoading={picker.isPending} onPress={picker.openPicker} />
      <PermissionDeniedSheet {...picker.deniedSheetProps} />
    </>
  );
}
