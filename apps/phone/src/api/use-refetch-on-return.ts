import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** Tabs and covered screens stay mounted, so their queries need this to refetch when they are shown again. */
export function useRefetchOnReturn(refetch: (options: { cancelRefetch: false }) => Promise<unknown>): void {
  const navigation = useNavigation();

  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
