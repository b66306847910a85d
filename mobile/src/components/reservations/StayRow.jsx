import { findById, holdsNights, stayTitle } from '@rentals/engine';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '../../store/index.js';
import { corners, statusTones, useColors } from '../../theme/index.js';
import { Pill, Tappable, Text, useFormat } from '../index.js';
import { UnsentMark } from '../sync/UnsentMark';
import { SourceMark } from './SourceMark';

/** A stay in a list. `note` stands in for its dates, and `children` are shortcuts beneath it. */
export const StayRow = memo(function StayRow({ stay, note, onOpen, children }) {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const colors = useColors();
  const unit = findById(useCatalog().units, stay.unitId);
  const borderColor = colors[stay.conflict ? 'bad' : 'line'];

  return (
    <View style={[styles.card, { backgroundColor: colors.card, borderColor }]}>
      <Tappable testID="stay-row" onPress={() => onOpen(stay.id)} style={styles.summary}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.wide}>
            {stayTitle(stay)}
          </Text>
          <Text
            variant={stay.priceMissing ? 'label' : 'strong'}
            color={!holdsNights(stay) ? 'ink-soft' : stay.priceMissing ? 'warm' : 'ink'}>
            {stay.priceMissing ? t('price.missing') : format.money(stay.grandTotal)}
          </Text>
        </View>
        <View style={styles.line}>
          <View style={styles.wide}>
            <Text variant="caption" color="ink" numberOfLines={2}>
              {`${note ?? format.range(stay.checkIn, stay.checkOut)} · ${unit?.name ?? ''}`}
            </Text>
            <SourceMark stay={stay} />
          </View>
          <UnsentMark compact id={stay.id} />
          {stay.conflict ? (
            <Pill tone="bad" icon="alert" label={t('conflict.mark')} />
          ) : (
            <Pill tone={statusTones[stay.status]} label={t(`common:status.${stay.status}`)} />
          )}
        </View>
      </Tappable>
      {children ? <View style={styles.shortcuts}>{children}</View> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: corners.control, marginBottom: 8 },
  summary: { paddingHorizontal: 14, paddingVertical: 10, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wide: { flex: 1, gap: 2 },
  shortcuts: { paddingHorizontal: 10, paddingBottom: 10, gap: 8 },
});
