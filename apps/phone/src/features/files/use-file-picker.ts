import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import type { PermissionDeniedSheet } from '../../ui/permission-denied-sheet.tsx';
import type { LocalFile, PickResult } from './media-picker.ts';
import { describeUploadError } from './upload-errors.ts';

/** An error that it throws becomes the picker's `errorMessage`. */
export type PickHandler<File = LocalFile> = (file: File) => Promise<void> | void;

interface FilePickerOptions<File> {
  pickFile: () => Promise<PickResult<File>>;
  onPick: PickHandler<File>;
  /** For a picker without a `FilePickerButton`. */
  onError?: () => void;
  deniedTitle: string;
  deniedMessage: string;
}

export interface FilePicker {
  openPicker: () => void;
  isPending: boolean;
  errorMessage: string | undefined;
  deniedSheetProps: ComponentProps<typeof PermissionDeniedSheet>;
}

/** Any control can open the picker. One `FilePickerButton` shows its errors. */
export function useFilePicker<File>({
  pickFile,
  onPick,
  onError,
  deniedTitle,
  deniedMessage,
}: FilePickerOptions<File>): FilePicker {
  const pickMutation = useMutation({
    mutationFn: async () => {
      const result = await pickFile();
      if (result.status === 'picked') await onPick(result.file);
      return result.status;
    },
    onError,
  });

  return {
    openPicker: () => pickMutation.mutate(),
    isPending: pickMutation.isPending,
    errorMessage: pickMutation.error ? describeUploadError(pickMutation.error) : undefined,
    deniedSheetProps: {
      isOpen: pickMutation.data === 'denied',
      onClose: pickMutation.reset,
      title: deniedTitle,
      message: deniedMessage,
    },
  };
}
