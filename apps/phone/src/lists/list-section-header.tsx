import { useRouter, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { SectionHeader } from '../ui/section-header.tsx';
import type { PagedList } from './use-paged-list.ts';

interface ListSectionHeaderProps {
  title: string;
  list: Pick<PagedList<unknown>, 'items'>;
  /** The screen of the full list. */
  href: Href;
}

/** A section title, with "See all" unless the list is empty. */
export function ListSectionHeader({ title, list, href }: ListSectionHeaderProps): ReactNode {
  const router = useRouter();
  const action = { label: 'See all', onPress: () => router.navigate(href) };

  return <SectionHeader title={title} action={list.items?.length ? action : undefined} />;
}
