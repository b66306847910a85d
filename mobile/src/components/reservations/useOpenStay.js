import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Opens a reservation by its id. The function stays the same, so rows need not be drawn again. */
export function useOpenStay() {
  const navigation = useNavigation();
  return useCallback((id) => navigation.navigate('ReservationDetail', { id }), [navigation]);
}
