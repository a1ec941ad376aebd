import { genreLabels, genres, type Genre } from '@music-discovery/contract';
import Award from 'lucide-react-native/icons/award';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip.tsx';
import { TabList } from '../../ui/tab-list.tsx';
import { color, spacing } from '../../ui/tokens.ts';
import type { ChartName } from './use-chart.ts';

interface ChartTabsProps {
  /** Listed before the other genres. */
  favouriteGenres: Genre[];
  value: ChartName;
  onValueChange: (chartName: ChartName) => void;
}

/** The Featured tab is fixed, and the genre tabs scroll. */
export function ChartTabs({ favouriteGenres, value, onValueChange }: ChartTabsProps): ReactNode {
  const orderedGenres = [...new Set([...favouriteGenres, ...genres])];

  return (
    <TabList style={styles.tabs}>
      <Chip
        role="tab"
        label="Featured"
        icon={Award}
        isSelected={value === 'featured'}
        onPress={() => onValueChange('featured')}
      />
      <View style={styles.divider} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.genres}>
        {orderedGenres.map((genre) => (
          <Chip
            key={genre}
            role="tab"
            label={genreLabels[genre]}
            isSelected={genre === value}
            onPress={() => onValueChange(genre)}
          />
        ))}
      </ScrollView>
    </TabList>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    paddingLeft: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  divider: { width: 1, height: 24, marginLeft: spacing.sm, backgroundColor: color.outline },
  genres: { gap: spacing.sm, paddingLeft: spacing.sm, paddingRight: spacing.gutter },
});
