import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { PermissionDeniedSheet } from '../../ui/permission-denied-sheet.tsx';
import type { LocalFile, PickResult } from './media-picker.ts';
import { describeUploadError } from './upload-errors.ts';

export interface PickerButtonProps<File = LocalFile> extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'variant' | 'size' | 'icon'
> {
  /** An error that it throws is shown above the button. */
  onPick: (file: File) => Promise<void> | void;
}

interface FilePickerButtonProps<File> extends PickerButtonProps<File> {
  pickFile: () => Promise<PickResult<File>>;
  deniedTitle: string;
  deniedMessage: string;
}

export function FilePickerButton<File>({
  pickFile,
  onPick,
  deniedTitle,
  deniedMessage,
  ...buttonProps
}: FilePickerButtonProps<File>): ReactNode {
  const pickMutation = useMutation({
    mutationFn: async () => {
      const result = await pickFile();
      if (result.status === 'picked') await onPick(result.file);
      return result.status;
    },
  });

  return (
    <>
      {pickMutation.error && <InlineError message={describeUploadError(pickMutation.error)} />}
      <Button {...buttonProps} isLoading={pickMutation.isPending} onPress={() => pickMutation.mutate()} />
      <PermissionDeniedSheet
        isOpen={pickMutation.data === 'denied'}
        onClose={pickMutation.reset}
        title={deniedTitle}
        message={deniedMessage}
      />
    </>
  );
}
