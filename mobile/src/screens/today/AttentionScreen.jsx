import { staysNeedingAttention } from '@rentals/engine/attention.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState, Screen, useBottomClearance } from '../../components/index.js';
import { StayRow } from '../../components/reservations/StayRow';
import { routeFor } from '../../components/today/NeedsAttention';
import { useLocalToday } from '../../components/today/useLocalToday.js';
import { useOpenReservations } from '../../store/index.js';
import { sizes } from '../../theme/index.js';

/** Every stay with one need, to be worked off one after another. */
export function AttentionScreen({ route, navigation }) {
  const { t } = useTranslation('today');
  const { kind } = route.params;
  const stays = useOpenReservations();
  const todayOf = useLocalToday();
  const needs = useMemo(() => staysNeedingAttention(stays, todayOf), [stays, todayOf]);
  const paddingBottom = useBottomClearance();
  const open = (id) => navigation.navigate(routeFor(kind), { id });

  return (
    <Screen scroll={false} overline={t('attention.title')} title={t(`need.${kind}`)}>
      <FlatList
        data={needs.find((need) => need.kind === kind)?.stays}
        renderItem={({ item }) => <StayRow stay={item} onOpen={open} />}
        windowSize={3}
        contentContainerStyle={{ padding: sizes.gutter, paddingTop: 8, paddingBottom }}
        ListEmptyComponent={<EmptyState icon="check" tone="good" title={t('attention.done')} />}
      />
    </Screen>
  );
}
