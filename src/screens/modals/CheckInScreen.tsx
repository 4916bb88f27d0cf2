import { useEffect, type ReactElement } from 'react';

import { CheckInFlow } from '@/src/components/checkIn/CheckInFlow';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToday } from '@/src/stores/clockStore';

export function CheckInScreen({ navigation, route }: ScreenProps<'CheckIn'>): ReactElement {
  const today = useToday();
  const requestedDate = route.params?.date;
  const date = requestedDate ?? today;

  // Pins the default date, so that a check-in open across midnight keeps the day it started on.
  useEffect(() => {
    if (requestedDate === undefined) navigation.setParams({ date: today });
  }, [navigation, requestedDate, today]);

  function closeScreen(): void {
    // The second tap of a double tap would close the screen beneath this one.
    if (!navigation.isFocused()) return;
    const isAboveTabs = navigation.getState().index === 1;
    if (isAboveTabs) navigation.popTo('Tabs', { screen: 'Home' });
    else navigation.goBack();
  }

  return <CheckInFlow key={date} date={date} onClose={closeScreen} />;
}
