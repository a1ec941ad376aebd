import { limits, type LinkKind, linkKindLabels, linkKinds } from '@music-discovery/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '../../ui/chip-group.tsx';
import { Chip } from '../../ui/chip.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { ProfileFieldProps } from './profile-form-values.ts';

const linkExamples: Record<LinkKind, string> = {
  instagram: '@name or instagram.com/name',
  tiktok: '@name or tiktok.com/@name',
  x: '@name or x.com/name',
  youtube: '@name or youtube.com/@name',
  spotify: 'open.spotify.com/artist/…',
  applemusic: 'music.apple.com/artist/…',
  soundcloud: '@name or soundcloud.com/name',
  other: 'example.com',
};

export function LinksField({ control }: ProfileFieldProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'links' });

  return (
    <>
      {fields.map(({ id, kind }, linkIndex) => (
        <LinkInput
          key={id}
          control={control}
          kind={kind}
          linkIndex={linkIndex}
          onRemove={() => remove(linkIndex)}
        />
      ))}
      {fields.length < limits.maxProfileLinkCount && (
        <ChipGroup label="Add social and streaming links" hint="Optional">
          {linkKinds.map((kind) => (
            <Chip
              key={kind}
              label={linkKindLabels[kind]}
              icon={Plus}
              onPress={() => append({ kind, url: '' })}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

interface LinkInputProps extends ProfileFieldProps {
  kind: LinkKind;
  linkIndex: number;
  onRemove: () => void;
}

function LinkInput({ control, kind, linkIndex, onRemove }: LinkInputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `links.${linkIndex}.url` });
  const label = `${linkKindLabels[kind]} link`;

  return (
    <TextField
      ref={ref}
      label={label}
      placeholder={linkExamples[kind]}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      errorMessage={
        error && (value.trim() ? `Enter a link like ${linkExamples[kind]}` : 'Enter the link, or remove it.')
      }
      trailing={
        <IconButton
          icon={X}
          variant="plain"
          iconColor="textSecondary"
          accessibilityLabel={`Remove ${label}`}
          onPress={onRemove}
          style={styles.removeButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
