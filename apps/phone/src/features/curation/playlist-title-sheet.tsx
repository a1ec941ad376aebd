import { zodResolver } from '@hookform/resolvers/zod';
import { featuredPlaylistInputSchema, limits } from '@music-discovery/contract';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../api/describe-error.ts';
import { BottomSheet } from '../../ui/bottom-sheet.tsx';
import { Button } from '../../ui/button.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { spacing } from '../../ui/tokens.ts';

const formSchema = featuredPlaylistInputSchema.pick({ title: true });

interface PlaylistTitleSheetProps {
  /** Undefined for a new playlist. */
  currentTitle?: string;
  isOpen: boolean;
  onClose: () => void;
  saveTitle: (title: string) => Promise<unknown>;
}

export function PlaylistTitleSheet({ isOpen, ...formProps }: PlaylistTitleSheetProps): ReactNode {
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={formProps.onClose}
      title={formProps.currentTitle ? 'Rename playlist' : 'Name the playlist'}
    >
      <PlaylistTitleForm {...formProps} />
    </BottomSheet>
  );
}

function PlaylistTitleForm({
  currentTitle = '',
  onClose,
  saveTitle,
}: Omit<PlaylistTitleSheetProps, 'isOpen'>): ReactNode {
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isSubmitting },
  } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: currentTitle },
  });

  const submitForm = handleSubmit(async ({ title }) => {
    try {
      await saveTitle(title);
      onClose();
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  });

  return (
    <View style={styles.form}>
      <Controller
        control={control}
        name="title"
        render={({ field }) => (
          <TextField
            label="Title"
            placeholder="Spring Showcase Finalists"
            enterKeyHint="done"
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={
              errors.title ? `Enter a title of 1–${limits.maxTitleLength} characters.` : errors.root?.message
            }
          />
        )}
      />
      <Button label="Save" size="large" isLoading={isSubmitting} onPress={() => void submitForm()} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.gutter },
});
