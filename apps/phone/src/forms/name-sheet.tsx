import { zodResolver } from '@hookform/resolvers/zod';
import { createNameSchema } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { describeError } from '../api/describe-error.ts';
import { BottomSheet } from '../ui/bottom-sheet.tsx';
import { Button } from '../ui/button.tsx';
import { InlineError } from '../ui/inline-error.tsx';
import { NameField, type NameFieldProps } from './name-field.tsx';

interface NameSheetProps extends Pick<NameFieldProps, 'label' | 'placeholder' | 'maxLength'> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  savedName?: string;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  saveName: (name: string) => Promise<unknown>;
}

/** Edits one name. The form is outside the sheet's content, so closing the sheet keeps the typed text. */
export function NameSheet({
  isOpen,
  onClose,
  title,
  savedName = '',
  saveName,
  ...fieldProps
}: NameSheetProps): ReactNode {
  const {
    control,
    handleSubmit,
    reset,
    setError,
    formState: { errors, isSubmitting },
  } = useForm({
    resolver: zodResolver(z.object({ name: createNameSchema(fieldProps.maxLength) })),
    values: { name: savedName },
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const submitForm = handleSubmit(async ({ name }) => {
    try {
      await saveName(name);
      onClose();
      reset();
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <>
          <InlineError message={errors.root?.message} />
          <Button label="Save" size="large" isLoading={isSubmitting} onPress={() => void submitForm()} />
        </>
      }
    >
      <NameField
        {...fieldProps}
        value={field.value}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
      />
    </BottomSheet>
  );
}
