import { useWindowDimensions } from 'react-native';

/** The window's width as its text finds it: large text makes any phone a smaller one. */
function useRoomForText(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether this is one of the smallest phones, where decoration gives way to text. */
export function useIsNarrow(): boolean {
  return useRoomForText() < 360;
}

/** Whether large text leaves less room than any phone has, so that columns become rows. */
export function useIsCramped(): boolean {
  return useRoomForText() < 320;
}
