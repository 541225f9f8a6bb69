import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useIsCramped, useIsNarrow } from './use-is-narrow';

test.each([
  { width: 390, fontScale: 1, isNarrow: false, isCramped: false },
  { width: 320, fontScale: 1, isNarrow: true, isCramped: false },
  { width: 390, fontScale: 1.15, isNarrow: true, isCramped: false },
  { width: 390, fontScale: 1.5, isNarrow: true, isCramped: true },
])('the room at $width points with text × $fontScale', ({ width, fontScale, ...expected }) => {
  Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
  const { result } = renderHook(() => ({ isNarrow: useIsNarrow(), isCramped: useIsCramped() }));
  expect(result.current).toEqual(expected);
});
