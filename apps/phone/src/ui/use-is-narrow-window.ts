import { useWindowDimensions } from 'react-native';

const minRegularWindowWidth = 360;

/** True on the smallest phones, and on larger ones with Display Zoom. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < minRegularWindowWidth;
}
