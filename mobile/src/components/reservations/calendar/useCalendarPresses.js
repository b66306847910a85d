import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** `onOpen` is for a press on a bar, and `onBook` for one on a night that is free or only closed by a channel. */
export function useCalendarPresses() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      onOpen: ({ id, leadGuest }, conflictId) =>
        conflictId
          ? navigation.navigate('Conflict', { id: conflictId })
          : navigation.navigate(leadGuest ? 'ReservationDetail' : 'Block', { id }),
      onBook: (unitId, checkIn, channelBlock) =>
        channelBlock
          ? navigation.navigate('ChannelBlock', { id: channelBlock.id, checkIn })
          : navigation.navigate('ReservationForm', { unitId, checkIn }),
    }),
    [navigation],
  );
}
