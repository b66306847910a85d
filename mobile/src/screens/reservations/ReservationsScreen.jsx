import { useTranslation } from 'react-i18next';

import { IconButton, Screen, Segmented, Stack } from '../../components/index.js';
import { Calendar } from '../../components/reservations/calendar/Calendar';
import { StayList } from '../../components/reservations/list/StayList';
import { sizes } from '../../theme/index.js';

export function ReservationsScreen({ route, navigation }) {
  const { t } = useTranslation('reservations');
  const view = route.params?.view === 'calendar' ? 'calendar' : 'list';
  const views = [
    { value: 'list', label: t('list.title'), icon: 'format-list-bulleted' },
    { value: 'calendar', label: t('calendar.title'), icon: 'calendar-month-outline' },
  ];

  return (
    <Screen
      scroll={false}
      title={t('common:tabs.Reservations')}
      floating={
        <IconButton
          floating
          icon="plus"
          label={t('form.title.new')}
          onPress={() => navigation.navigate('ReservationForm')}
        />
      }>
      <Stack paddingHorizontal={sizes.gutter} paddingBottom={8}>
        <Segmented
          label={t('list.view')}
          options={views}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
        />
      </Stack>
      {view === 'list' ? <StayList /> : <Calendar />}
    </Screen>
  );
}
