import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';
import type { Month } from '../../../domain/dates/calendar';

/** Returns a function that sets the Payments tab's month without focusing that tab. */
export function usePaymentsMonthSetter(): (month: Month) => void {
  const container = use(NavigationContainerRefContext);
  return (month) => {
    const tabs = container
      ?.getRootState()
      ?.routes.find(({ name }) => name === 'TeacherTabs')?.state;
    const paymentsRoute = tabs?.routes.find(({ name }) => name === 'Payments');
    if (!tabs || !paymentsRoute) return;
    container?.dispatch({
      ...CommonActions.setParams({ month }),
      source: paymentsRoute.key,
      target: tabs.key,
    });
  };
}
