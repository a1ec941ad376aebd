import { linkKindLabels, type ProfileLink } from '@music-discovery/contract';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Pressable } from '../../ui/pressable.tsx';
import { Text } from '../../ui/text.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { color, size, spacing } from '../../ui/tokens.ts';

/** A link of kind `other` can have any host, so its label is the host name. */
function getLinkLabel({ kind, url }: ProfileLink): string {
  return kind === 'other' ? new URL(url).hostname.replace(/^www\./, '') : linkKindLabels[kind];
}

export function ProfileLinks({ links }: { links: ProfileLink[] }): ReactNode {
  const showToast = useShowToast();

  /** The system opens an https link in the network's own app if that is installed. */
  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast({ message: "Can't open that link on this phone." }));
  }

  return (
    <View style={styles.links}>
      {links.map((link, index) => (
        <Pressable
          key={index}
          role="link"
          accessibilityLabel={getLinkLabel(link)}
          onPress={() => openLink(link.url)}
          style={styles.link}
        >
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.label}
          >
            {getLinkLabel(link)}
          </Text>
          <ArrowUpRight size={16} color={color.textSecondary} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, and replace the gaps above and below.
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, marginVertical: -10 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: size.touchTarget,
    maxWidth: '100%',
    minHeight: size.touchTarget,
  },
  label: { flexShrink: 1 },
});
