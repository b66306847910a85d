import { daysBetween, fullName } from '@rentals/engine';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../../theme/index.js';
import { Icon, Tappable, Text, useFormat } from '../../index.js';
import { sourceColor, sourceName } from '../SourceMark';
import { DAY_WIDTH, gridText, ROW_HEIGHT } from './grid.js';

const MARGIN = 6;
const PADDING = 7;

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

/**
 * From the middle of check-in day to the middle of check-out day, so that stays meet on changeover
 * day. It is cut to the days that are drawn, and its label keeps to those in view.
 */
function spanOf({ checkIn, checkOut }, { origin, firstDay, dayCount, leftDay }) {
  const start = Math.max(daysBetween(origin, checkIn) + 0.5, firstDay - 1);
  const end = Math.min(daysBetween(origin, checkOut) + 0.5, firstDay + dayCount + 1);
  const hidden = Math.max(0, Math.min(leftDay, end - 0.5) - start);
  return {
    left: start * DAY_WIDTH + 1,
    width: (end - start) * DAY_WIDTH - 2,
    paddingLeft: hidden * DAY_WIDTH + PADDING,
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

export function Bar({ bar: { record, lane, lanes }, unit, range, onOpen }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const colors = useColors();
  const look = lookOf(record);
  const { title, caption, state } = wordsFor(record, t);
  const margin = lanes > 1 ? 2 : MARGIN;
  const height = (ROW_HEIGHT - 2 * margin) / lanes;
  const dates = format.range(record.checkIn, record.checkOut);
  const span = spanOf(record, range);
  const room = span.width - span.paddingLeft;
  const isRoomy = room > DAY_WIDTH;

  return (
    <Tappable
      testID="calendar-bar"
      label={[title, caption, unit.name, dates, state].filter(Boolean).join(', ')}
      onPress={() => onOpen(record)}
      style={[styles.bar, outlineOf(look, colors), span, { top: margin + lane * height, height }]}>
      {look.icon && <Icon name={look.icon} size={15} color={look.ink} />}
      {(isRoomy || (!look.icon && room > DAY_WIDTH / 2)) && (
        <View style={styles.words}>
          <Text {...gridText} variant={isRoomy ? 'label' : 'tiny'} color={look.ink}>
            {title}
          </Text>
          {caption && lanes === 1 && isRoomy ? (
            <Text {...gridText} variant="tiny" color={look.ink}>
              {caption}
            </Text>
          ) : null}
        </View>
      )}
    </Tappable>
  );
}

/** Nights that a site has closed. They can still be booked, so presses go through to the cells. */
export function Closure({ block, range }) {
  const { t } = useTranslation('reservations');
  const colors = useColors();
  const site = block.siteName ?? t('common:source.channel');
  const ground = { backgroundColor: colors['neutral-wash'], borderColor: colors['line-strong'] };
  return (
    <View style={[styles.closure, ground, spanOf(block, range)]}>
      <Text {...gridText} variant="tiny" color="neutral">
        {t('calendar.closedOn', { site })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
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
