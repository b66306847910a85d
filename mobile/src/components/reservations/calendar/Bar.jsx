import { daysBetween, fullName } from '@rentals/engine';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useColors } from '../../../theme/index.js';
import { Icon, Tappable, Text } from '../../index.js';
import { PlainView } from '../../plain';
import { sourceColor, sourceName } from '../SourceMark';
import { DAY_WIDTH, gridText, ROW_HEIGHT } from './grid.js';

const MARGIN = 6;
const PADDING = 7;

/** Bars meet this far into changeover day, which leaves room for the price of a free night there. */
export const CHANGEOVER = 12;

/** Kinds of bar differ by icon and outline as well as by colour. */
export const BAR_LOOKS = {
  block: { ground: 'neutral-wash', edge: 'line-strong', ink: 'neutral', icon: 'lock' },
  conflict: { ground: 'bad-wash', edge: 'bad', ink: 'bad', icon: 'alert' },
  pending: { ground: 'card', edge: 'ink-soft', ink: 'ink', icon: 'timer-sand', dashed: true },
};

function lookOf(record) {
  if (!record.leadGuest) return BAR_LOOKS.block;
  if (record.conflict) return BAR_LOOKS.conflict;
  const color = sourceColor(record);
  if (record.status === 'pending') return { ...BAR_LOOKS.pending, edge: color, ink: color };
  return { ground: color, edge: color, ink: 'on-source' };
}

export const outlineOf = ({ ground, edge, dashed }, colors) => ({
  backgroundColor: colors[ground],
  borderColor: colors[edge],
  borderWidth: 1.5,
  borderStyle: dashed ? 'dashed' : 'solid',
});

/** The columns of a record's nights, cut to the days that are drawn, and how much is out of view. */
function spanOf({ checkIn, checkOut }, { origin, firstDay, dayCount, leftDay }) {
  const start = Math.max(daysBetween(origin, checkIn), firstDay - 1);
  const end = Math.min(daysBetween(origin, checkOut), firstDay + dayCount + 1);
  const hidden = (Math.min(leftDay, end) - start) * DAY_WIDTH - CHANGEOVER;
  return {
    left: start * DAY_WIDTH,
    width: (end - start) * DAY_WIDTH,
    hidden: Math.max(0, hidden),
  };
}

function wordsFor(record, t) {
  if (!record.leadGuest)
    return { title: record.note || t('calendar.closed'), state: t('block.title') };
  const name = fullName(record.leadGuest);
  const source = sourceName(record, t);
  const state = record.conflict ? t('conflict.mark') : t(`common:status.${record.status}`);
  return { title: name || source, caption: name ? source : t('guest.noName'), state };
}

/** Whatever is drawn, a press anywhere in the cells of its nights opens it. */
export function Bar({ bar: { record, lane, lanes }, conflictId, unit, range, shared }) {
  const { t, format, colors, onOpen } = shared;
  const look = lookOf(record);
  const { title, caption, state } = wordsFor(record, t);
  const margin = lanes > 1 ? 2 : MARGIN;
  const height = (ROW_HEIGHT - 2 * margin) / lanes;
  const dates = format.range(record.checkIn, record.checkOut);
  const { left, width, hidden } = spanOf(record, range);
  const room = width - hidden - PADDING;
  const isRoomy = room > DAY_WIDTH;
  const place = {
    top: margin + lane * height,
    height,
    width: width - 2,
    paddingLeft: hidden + PADDING,
  };

  return (
    <Tappable
      testID="calendar-bar"
      label={[title, caption, unit.name, dates, state].filter(Boolean).join(', ')}
      onPress={() => onOpen(record, conflictId)}
      style={[styles.nights, { left, width }]}>
      <PlainView testID="calendar-bar-shape" style={[styles.bar, outlineOf(look, colors), place]}>
        {look.icon && <Icon name={look.icon} size={15} color={look.ink} />}
        {(isRoomy || (!look.icon && room > DAY_WIDTH / 2)) && (
          <PlainView style={styles.words}>
            <Text {...gridText} variant={isRoomy ? 'label' : 'tiny'} color={look.ink}>
              {title}
            </Text>
            {caption && lanes === 1 && isRoomy ? (
              <Text {...gridText} variant="tiny" color={look.ink}>
                {caption}
              </Text>
            ) : null}
          </PlainView>
        )}
      </PlainView>
    </Tappable>
  );
}

/** Nights that a site has closed. They can still be booked, so presses go through to the cells. */
export function Closure({ block, range }) {
  const { t } = useTranslation('reservations');
  const colors = useColors();
  const site = block.siteName ?? t('common:source.channel');
  const ground = { backgroundColor: colors['neutral-wash'], borderColor: colors['line-strong'] };
  const { left, width, hidden } = spanOf(block, range);
  const place = { left: left + CHANGEOVER, width, paddingLeft: hidden + PADDING };
  return (
    <PlainView style={[styles.closure, ground, place]}>
      <Text {...gridText} variant="tiny" color="neutral">
        {t('calendar.closedOn', { site })}
      </Text>
    </PlainView>
  );
}

const styles = StyleSheet.create({
  nights: { position: 'absolute', height: ROW_HEIGHT },
  bar: {
    position: 'absolute',
    left: CHANGEOVER + 1,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingRight: 2,
    borderRadius: 12,
    overflow: 'hidden',
  },
  words: { flex: 1 },
  closure: {
    position: 'absolute',
    bottom: 1,
    height: 17,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderStyle: 'dotted',
    pointerEvents: 'none',
  },
});
