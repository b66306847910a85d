import { agendaOf } from '@rentals/engine/agenda.js';
import { staysNeedingAttention } from '@rentals/engine/attention.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import {
  IconButton,
  Screen,
  Stack,
  Text,
  useAction,
  useBottomClearance,
} from '../../components/index.js';
import { ConnectionBanner } from '../../components/sync/ConnectionBanner';
import { AgendaRow } from '../../components/today/AgendaRow';
import { DayHero } from '../../components/today/DayHero';
import { NeedsAttention } from '../../components/today/NeedsAttention';
import { QuietDay } from '../../components/today/QuietDay';
import { useLocalToday } from '../../components/today/useLocalToday.js';
import { actions, useOpenReservations, useToday } from '../../store/index.js';
import { sizes } from '../../theme/index.js';

const UPCOMING_SHOWN = 3;

export function TodayScreen({ navigation }) {
  const { t } = useTranslation('today');
  const today = useToday();
  const todayOf = useLocalToday();
  const stays = useOpenReservations();
  const refresh = useAction(actions.refresh);
  const paddingBottom = useBottomClearance();
  const needs = useMemo(() => staysNeedingAttention(stays, todayOf), [stays, todayOf]);
  const agenda = useMemo(() => agendaOf(stays, todayOf), [stays, todayOf]);
  const sections = Object.entries({ ...agenda, upcoming: agenda.upcoming.slice(0, UPCOMING_SHOWN) })
    .map(([key, data]) => ({ key, data }))
    .filter(({ data }) => data.length > 0);

  const top = (
    <Stack gap={16}>
      <ConnectionBanner />
      <DayHero
        today={today}
        agenda={agenda}
        trailing={
          <IconButton
            variant="main"
            icon="plus"
            label={t('reservations:form.title.new')}
            onPress={() => navigation.navigate('ReservationForm')}
          />
        }
      />
      <NeedsAttention needs={needs} />
      {agenda.arrivals.length + agenda.departures.length === 0 && (
        <QuietDay hasStays={stays.length > 0} />
      )}
    </Stack>
  );

  return (
    <Screen scroll={false}>
      <SectionList
        sections={sections}
        ListHeaderComponent={top}
        renderSectionHeader={({ section }) => (
          <Text variant="heading" style={{ paddingLeft: 4, paddingTop: 16, paddingBottom: 12 }}>
            {t(`part.${section.key}`)}
          </Text>
        )}
        renderItem={({ item, section }) => (
          <AgendaRow stay={item} part={section.key} today={todayOf(item.unitId)} />
        )}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
        windowSize={5}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        contentContainerStyle={{ padding: sizes.gutter, paddingBottom }}
      />
    </Screen>
  );
}
