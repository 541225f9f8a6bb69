import { useWindowDimensions } from 'react-native';

/** Whether this is one of the smallest phones, where decoration gives way to text. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < 360;
}
