import { createContext, useCallback, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';

const ROOM_ABOVE = 24;

/** Scrolls a view into sight, as a form does with its first mistake. */
export const RevealContext = createContext(() => {});

export function FormScroll({ ref, children, ...rest }) {
  const scroll = useRef(null);
  useImperativeHandle(ref, () => scroll.current);

  const reveal = useCallback((view) => {
    view.measureLayout(scroll.current.getInnerViewRef(), (_left, top) =>
      scroll.current.scrollTo({ y: Math.max(0, top - ROOM_ABOVE) }),
    );
  }, []);

  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...rest}>
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
