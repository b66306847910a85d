import { findById, holdsNights, stayTitle } from '@rentals/engine';
import { createContext, memo, use, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalog } from '../../store/index.js';
import { corners, statusTones, usePaletteStyles } from '../../theme/index.js';
import { Pill, Tappable, Text, useFormat } from '../index.js';
import { PlainView } from '../plain';
import { UnsentMark } from '../sync/UnsentMark';
import { SourceMark } from './SourceMark';

const Shown = createContext(null);

function Summary() {
  const { t } = useTranslation('reservations');
  const format = useFormat();
  const { stay, note } = use(Shown);
  const unit = findById(useCatalog().units, stay.unitId);
  return (
    <>
      <PlainView style={styles.line}>
        <Text variant="strong" numberOfLines={1} style={styles.wide}>
          {stayTitle(stay)}
        </Text>
        <Text
          variant={stay.priceMissing ? 'label' : 'strong'}
          color={!holdsNights(stay) ? 'ink-soft' : stay.priceMissing ? 'warm' : 'ink'}>
          {stay.priceMissing ? t('price.missing') : format.money(stay.grandTotal)}
        </Text>
      </PlainView>
      <PlainView style={styles.line}>
        <PlainView style={styles.wide}>
          <Text variant="caption" color="ink" numberOfLines={2}>
            {`${note ?? format.range(stay.checkIn, stay.checkOut)} · ${unit?.name ?? ''}`}
          </Text>
          <SourceMark stay={stay} />
        </PlainView>
        <UnsentMark compact id={stay.id} />
        {stay.conflict ? (
          <Pill tone="bad" icon="alert" label={t('conflict.mark')} />
        ) : (
          <Pill tone={statusTones[stay.status]} label={t(`common:status.${stay.status}`)} />
        )}
      </PlainView>
    </>
  );
}

/** A search puts another stay in the row at each keystroke, which need not draw its button again. */
const SummaryButton = memo(function SummaryButton({ openRef }) {
  return (
    <Tappable testID="stay-row" onPress={() => openRef.current()} style={styles.summary}>
      <Summary />
    </Tappable>
  );
});

/** A stay in a list. `note` stands in for its dates, and `children` are shortcuts beneath it. */
export const StayRow = memo(function StayRow({ stay, note, onOpen, children }) {
  const { ground, edge } = usePaletteStyles();
  const openRef = useRef(null);
  useLayoutEffect(() => void (openRef.current = () => onOpen(stay.id)));

  return (
    <PlainView style={[styles.card, ground.card, edge[stay.conflict ? 'bad' : 'line']]}>
      <Shown value={{ stay, note }}>
        <SummaryButton openRef={openRef} />
      </Shown>
      {children ? <PlainView style={styles.shortcuts}>{children}</PlainView> : null}
    </PlainView>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: corners.control, marginBottom: 8 },
  summary: { paddingHorizontal: 14, paddingVertical: 10, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wide: { flex: 1, gap: 2 },
  shortcuts: { paddingHorizontal: 10, paddingBottom: 10, gap: 8 },
});
