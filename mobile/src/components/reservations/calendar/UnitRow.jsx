import { addDays, sharesNights } from '@rentals/engine';
import { calendarRow, holdsNight } from '@rentals/engine/calendar.js';
import { priceNights } from '@rentals/engine/pricing/nights.js';
import { memo, useMemo } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { textStyles, useColors } from '../../../theme/index.js';
import { Text } from '../../index.js';
import { PlainView } from '../../plain';
import { Bar, CHANGEOVER, Closure } from './Bar';
import { DAY_WIDTH, gridText, numbersFrom, ROW_HEIGHT } from './grid.js';

function nightPrice(catalog, unit, checkIn) {
  const { nights } = priceNights(catalog, unit, { checkIn, checkOut: addDays(checkIn, 1) });
  return nights[0].price;
}

const FreeNight = memo(function FreeNight({
  day,
  date,
  unit,
  showsPrice,
  followsBar,
  closure,
  shared,
}) {
  const { catalog, format, colors, onBook, bookLabel } = shared;
  const price = showsPrice && format.number(nightPrice(catalog, unit, date));
  return (
    <Pressable
      testID="calendar-cell"
      role="button"
      aria-label={`${bookLabel}: ${[unit.name, format.date(date), price].filter(Boolean).join(', ')}`}
      onPress={() => onBook(unit.id, date, closure)}
      style={({ pressed }) => [
        styles.cell,
        { left: day * DAY_WIDTH },
        followsBar && styles.afterBar,
        pressed && { backgroundColor: colors['brand-wash'] },
      ]}>
      {showsPrice && (
        <Text {...gridText} variant="caption" style={styles.price}>
          {price}
        </Text>
      )}
    </Pressable>
  );
});

/** Bars that share nights are too thin to press one by one, so each leads to their conflict. */
function conflictOver({ record }, bars) {
  const sharing = bars.map((bar) => bar.record).filter((other) => sharesNights(record, other));
  return [record, ...sharing].find((each) => each.conflict);
}

/** One unit's free nights, each with its price, and its bars. `shared` is the same for every row. */
export const UnitRow = memo(function UnitRow({ row, unit, occupants, range, today, shared }) {
  const { bars, closures } = useMemo(() => calendarRow(unit.id, occupants), [unit.id, occupants]);
  const { line } = useColors();

  function cellFor(day) {
    const date = addDays(range.origin, day);
    if (bars.some(({ record }) => holdsNight(record, date))) return null;
    return (
      <FreeNight
        key={date}
        day={day}
        date={date}
        unit={unit}
        showsPrice={date >= today}
        followsBar={bars.some(({ record }) => record.checkOut === date)}
        closure={closures.find((block) => holdsNight(block, date))}
        shared={shared}
      />
    );
  }

  return (
    <PlainView
      testID="calendar-row"
      style={[styles.row, { top: row * ROW_HEIGHT, borderColor: line }]}>
      {numbersFrom(range.firstDay, range.dayCount).map(cellFor)}
      {closures.map((block) => (
        <Closure key={block.id} block={block} range={range} />
      ))}
      {bars.map((bar) => (
        <Bar
          key={bar.record.id}
          bar={bar}
          conflictId={conflictOver(bar, bars)?.id}
          unit={unit}
          range={range}
          shared={shared}
        />
      ))}
    </PlainView>
  );
});

export const UnitName = memo(function UnitName({ row, name, place }) {
  const { line } = useColors();
  return (
    <PlainView style={[styles.row, styles.name, { top: row * ROW_HEIGHT, borderColor: line }]}>
      <Text
        {...gridText}
        variant="label"
        numberOfLines={name.includes(' ') ? 2 : 1}
        style={styles.tight}>
        {name}
      </Text>
      {place ? (
        <Text {...gridText} variant="tiny" color="ink-soft">
          {place}
        </Text>
      ) : null}
    </PlainView>
  );
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, borderBottomWidth: 1 },
  name: { justifyContent: 'center', paddingLeft: 10, paddingRight: 2 },
  tight: { lineHeight: 15, flexShrink: 0 },
  cell: {
    position: 'absolute',
    width: DAY_WIDTH,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  afterBar: { paddingLeft: CHANGEOVER },
  price: { fontSize: textStyles.tiny.fontSize },
});
