import { isWeekendNight } from '@rentals/engine';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { corners, useColors } from '../../../theme/index.js';
import { Text, useFormat } from '../../index.js';
import { PlainView } from '../../plain';
import { DAY_WIDTH, gridText } from './grid.js';

export const HEADING_HEIGHT = 48;

export const DayHeading = memo(function DayHeading({ day, date, isToday }) {
  const format = useFormat();
  const colors = useColors();
  const startsMonth = date.endsWith('-01');
  return (
    <PlainView testID={`day-${date}`} style={[styles.heading, { left: day * DAY_WIDTH }]}>
      <Text {...gridText} variant="tiny" color={startsMonth ? 'warm' : 'ink-soft'}>
        {format.date(date, startsMonth ? 'monthShort' : 'weekday')}
      </Text>
      <PlainView style={[styles.number, isToday && { backgroundColor: colors.hero }]}>
        <Text {...gridText} variant="strong" color={isToday ? 'on-hero' : 'ink'}>
          {Number(date.slice(8))}
        </Text>
      </PlainView>
    </PlainView>
  );
});

/** A day's ground, behind every row. The shaded ones are the nights that take a weekend price. */
export const DayColumn = memo(function DayColumn({ day, date, isToday }) {
  const colors = useColors();
  const ground = isToday ? 'warm-wash' : isWeekendNight(date) ? 'page' : 'card';
  const look = {
    left: day * DAY_WIDTH,
    backgroundColor: colors[ground],
    borderColor: colors[date.endsWith('-01') ? 'line-strong' : 'line'],
  };
  return <PlainView style={[styles.column, look]} />;
});

const slot = { position: 'absolute', top: 0, bottom: 0, width: DAY_WIDTH };

const styles = StyleSheet.create({
  heading: { ...slot, alignItems: 'center', justifyContent: 'center' },
  number: { minWidth: 30, alignItems: 'center', paddingVertical: 1, borderRadius: corners.round },
  column: { ...slot, borderLeftWidth: 1 },
});
