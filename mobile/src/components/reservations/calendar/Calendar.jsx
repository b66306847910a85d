import { addDays, daysBetween, findById } from '@rentals/engine';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useCatalog, useOccupants, useToday } from '../../../store/index.js';
import { useColors } from '../../../theme/index.js';
import { Row, Stack, useBottomClearance, useFormat } from '../../index.js';
import { DayColumn, DayHeading, HEADING_HEIGHT } from './Days';
import { DayFollower, DayScroller } from './dayScroll';
import { DAY_WIDTH, NAMES_WIDTH, numbersFrom, REACH, ROW_HEIGHT } from './grid.js';
import { Legend } from './Legend';
import { MonthBar } from './MonthBar';
import { UnitName, UnitRow } from './UnitRow';
import { useCalendarPresses } from './useCalendarPresses.js';
import { useGridView } from './useGridView.js';

const GRID_WIDTH = 2 * REACH * DAY_WIDTH;

/** Units by property. One that is switched off has a row only while something lies in it. */
function unitsInRows({ properties, units }, { reservations }) {
  const isShown = ({ id, active }) => active || reservations.some((stay) => stay.unitId === id);
  const shown = units.filter(isShown);
  return properties.flatMap(({ id }) => shown.filter((unit) => unit.propertyId === id));
}

/** A row for each unit and a column for each day, of which only those in view are drawn. */
export function Calendar() {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const colors = useColors();
  const catalog = useCatalog();
  const today = useToday();
  const presses = useCalendarPresses();
  const paddingBottom = useBottomClearance({ floating: true });
  const view = useGridView();
  const { leftDay, firstDay, dayCount, firstRow, endRow } = view;

  // Days are numbered from here, so that midnight moves nothing under the owner's finger.
  const [origin] = useState(() => addDays(today, -REACH));
  const dateOf = (day) => addDays(origin, day);
  const showDate = (date) => view.showDay(daysBetween(origin, date));
  const occupants = useOccupants({ from: dateOf(firstDay), to: dateOf(firstDay + dayCount) });
  const units = useMemo(() => unitsInRows(catalog, occupants), [catalog, occupants]);
  const range = useMemo(
    () => ({ origin, leftDay, firstDay, dayCount }),
    [origin, leftDay, firstDay, dayCount],
  );
  const shared = useMemo(
    () => ({ ...presses, catalog, t, format, colors, bookLabel: t('form.title.new') }),
    [presses, catalog, format, colors, t],
  );

  const height = units.length * ROW_HEIGHT;
  const eachRow = (draw) =>
    units.slice(firstRow, endRow).map((unit, n) => draw(unit, firstRow + n));
  const eachDay = (Part) =>
    numbersFrom(firstDay, dayCount).map((day) => (
      <Part key={day} day={day} date={dateOf(day)} isToday={dateOf(day) === today} />
    ));
  const placeOf = ({ propertyId }) =>
    catalog.properties.length > 1 && findById(catalog.properties, propertyId).name;

  return (
    <>
      <MonthBar
        date={dateOf(leftDay + 1)}
        today={today}
        onShow={showDate}
        onToday={() => showDate(addDays(today, -1))}
      />
      <Stack
        paddingLeft={NAMES_WIDTH}
        backgroundColor="card"
        borderTopWidth={1}
        borderBottomWidth={1}
        borderColor="line">
        <View style={{ overflow: 'hidden' }}>
          <DayFollower {...view.follower}>
            <View style={{ width: GRID_WIDTH, height: HEADING_HEIGHT }}>{eachDay(DayHeading)}</View>
          </DayFollower>
        </View>
      </Stack>
      <ScrollView testID="calendar-rows" {...view.rows} contentContainerStyle={{ paddingBottom }}>
        <Row alignItems="stretch" backgroundColor="card">
          <View style={{ width: NAMES_WIDTH, height }}>
            {eachRow((unit, row) => (
              <UnitName key={unit.id} row={row} name={unit.name} place={placeOf(unit)} />
            ))}
          </View>
          <DayScroller
            testID="calendar-days"
            horizontal
            showsHorizontalScrollIndicator={false}
            {...view.days}>
            <View style={{ width: GRID_WIDTH, height }}>
              {eachDay(DayColumn)}
              {eachRow((unit, row) => (
                <UnitRow key={unit.id} {...{ row, unit, occupants, range, today, shared }} />
              ))}
            </View>
          </DayScroller>
        </Row>
        <Legend stays={occupants.reservations} />
      </ScrollView>
    </>
  );
}
