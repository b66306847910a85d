import { useDeferredValue, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes } from '../../../theme/index.js';
import { useDayScroll } from './dayScroll';
import { DAY_WIDTH, NAMES_WIDTH, REACH, ROW_HEIGHT } from './grid.js';

const SPARE_DAYS = 4;
const SPARE_ROWS = 2;
const HEIGHT_OF_CONTROLS = 220;

/** Yesterday is in view, because its stays are today's departures. */
const OPENING_DAY = REACH - 1;

/** A browser reports the end of a scroll late, and as zero if another screen covers it by then. */
const whileShown =
  (follow) =>
  ({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
    if (layoutMeasurement.width > 0) follow(contentOffset);
  };

/** Follows both scroll views, and says which days and rows are worth drawing. */
export function useGridView() {
  const { width, height } = useWindowDimensions();
  const [leftDay, setLeftDay] = useState(OPENING_DAY);
  const [topRow, setTopRow] = useState(0);
  const { scroller, follower } = useDayScroll(OPENING_DAY * DAY_WIDTH);

  // The first frame holds only what is in view.
  const spareDays = useDeferredValue(SPARE_DAYS, 0);
  const daysInView = Math.ceil((Math.min(width, sizes.column) - NAMES_WIDTH) / DAY_WIDTH);
  return {
    leftDay,
    firstDay: leftDay - spareDays,
    dayCount: daysInView + 2 * spareDays,
    firstRow: Math.max(0, topRow - SPARE_ROWS),
    endRow: topRow + Math.ceil((height - HEIGHT_OF_CONTROLS) / ROW_HEIGHT) + 1,
    follower,
    showDay: (day) => scroller.ref.current.scrollTo({ x: day * DAY_WIDTH, animated: false }),
    days: {
      ...scroller,
      scrollEventThrottle: 16,
      onScroll: whileShown(({ x }) => setLeftDay(Math.round(x / DAY_WIDTH))),
    },
    rows: {
      scrollEventThrottle: 16,
      onScroll: whileShown(({ y }) => setTopRow(Math.max(0, Math.floor(y / ROW_HEIGHT)))),
    },
  };
}
