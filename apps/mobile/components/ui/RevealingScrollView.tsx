import { createContext, useRef, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, type Text, type View } from 'react-native';

/** Scrolls a text into view, if it is not. Of several that ask at once, the first is served. */
export const Reveal = createContext<((text: Text) => void) | null>(null);

/** Leaves room for the field above an error, with its label. */
const ROOM_ABOVE = 120;

/** The scrolling body of a page or a sheet, which keeps a form's errors from going unseen. */
export function RevealingScrollView({
  children,
  onScroll,
  onLayout,
  ...rest
}: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView & { getInnerViewRef(): View }>(null);
  const view = useRef({ top: 0, height: 0, isServing: false });

  function reveal(text: Text): void {
    const content = scroller.current?.getInnerViewRef();
    if (!content || view.current.isServing) return;
    view.current.isServing = true;
    requestAnimationFrame(() => {
      view.current.isServing = false;
      text.measureLayout(content, (_x, y, _width, height) => {
        const { top, height: visible } = view.current;
        if (height === 0 || (y >= top && y + height <= top + visible)) return;
        const above = Math.min(ROOM_ABOVE, visible / 2);
        scroller.current?.scrollTo({ y: Math.max(0, y < top ? y - above : y + above - visible) });
      });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={(event) => {
        view.current.top = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={(event) => {
        view.current.height = event.nativeEvent.layout.height;
        onLayout?.(event);
      }}
      {...rest}
    >
      <Reveal value={reveal}>{children}</Reveal>
    </ScrollView>
  );
}
