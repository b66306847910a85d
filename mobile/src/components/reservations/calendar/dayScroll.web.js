import { useLayoutEffect, useRef } from 'react';

export { View as DayFollower, ScrollView as DayScroller } from 'react-native';

export function useDayScroll(x) {
  const scroller = useRef(null);
  const follower = useRef(null);

  useLayoutEffect(() => {
    const [grid, dates] = [scroller.current.getScrollableNode(), follower.current];
    function follow() {
      dates.style.transform = `translateX(${-grid.scrollLeft}px)`;
    }
    grid.scrollLeft = x;
    follow();
    grid.addEventListener('scroll', follow);
    return () => grid.removeEventListener('scroll', follow);
  }, [x]);

  return { scroller: { ref: scroller }, follower: { ref: follower } };
}
