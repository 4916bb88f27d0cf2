import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { shouldOfferSupport } from '@/src/lib/checkIns/shouldOfferSupport';
import { findCheckIn } from '@/src/stores/checkInStore';
import { showSupportOffer } from '@/src/stores/supportOfferStore';

/** Offers support as the screen closes, so that an abandoned check-in of `date` counts too. */
export function useLowMoodSupport(date: string): void {
  const navigation = useNavigation();

  useEffect(() => {
    const initialCheckIn = findCheckIn(date);
    return navigation.addListener('beforeRemove', () => {
      if (shouldOfferSupport(initialCheckIn, findCheckIn(date))) showSupportOffer();
    });
  }, [navigation, date]);
}
