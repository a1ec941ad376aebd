import { type Genre, genreLabels, genres, limits } from '@music-discovery/contract';
import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { toggleItem } from '../../forms/toggle-item.ts';
import { FieldLabel } from '../../ui/field-label.tsx';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { color, radius, spacing } from '../../ui/tokens.ts';
import { genreArtwork } from './genre-artwork.ts';
import type { ProfileFieldProps } from './profile-form-values.ts';

const artworkSize = 48;

export function GenresField({ control }: ProfileFieldProps): ReactNode {
  const { field } = useController({ control, name: 'genres' });
  const showToast = useShowToast();

  function toggleGenre(genre: Genre): void {
    const newGenres = toggleItem(field.value, genre);
    if (newGenres.length <= limits.maxProfileGenreCount) field.onChange(newGenres);
    else showToast({ message: `You can pick ${limits.maxProfileGenreCount} genres. Remove one first.` });
  }

  return (
    <View style={styles.field}>
      <FieldLabel
        label="Favourite genres"
        hint={`${field.value.length} of ${limits.maxProfileGenreCount} picked`}
      />
      <View style={styles.grid}>
        {genres.map((genre) => (
          <GenreTile
            key={genre}
            genre={genre}
            isSelected={field.value.includes(genre)}
            onPress={() => toggleGenre(genre)}
          />
        ))}
      </View>
    </View>
  );
}

interface GenreTileProps {
  genre: Genre;
  isSelected: boolean;
  onPress: () => void;
}

function GenreTile({ genre, isSelected, onPress }: GenreTileProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      accessibilityLabel={genreLabels[genre]}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Image source={genreArtwork[genre]} style={styles.artwork} />
      <Text
        variant="label"
        color={isSelected ? 'onAccent' : 'textPrimary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {genreLabels[genre]}
      </Text>
      {isSelected && <Check size={16} color={color.onAccent} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    paddingRight: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: color.surface,
  },
  selectedTile: { backgroundColor: color.surfaceInverse },
  artwork: { width: artworkSize, height: artworkSize },
  label: { flex: 1, marginLeft: 10 },
});
