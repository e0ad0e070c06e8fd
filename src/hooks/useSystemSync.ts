import dayjs from 'dayjs';
import { useEffect } from 'react';
import { toCalendarDate } from '../lib/format/dates';
import { logError } from '../lib/logError';
import { useServices, useStores } from '../state/AppContext';
import { useIsAppActive } from './useIsAppActive';

/** Follows what changes outside the app: the entitlement, the tracking status and the date. */
export function useSystemSync(): void {
  const { billing } = useServices();
  const { purchase, tracking, clock } = useStores();
  const isAppActive = useIsAppActive();

  useEffect(
    () => billing.addEntitlementListener(purchase.getState().applyEntitlement),
    [billing, purchase],
  );

  useEffect(() => {
    if (!isAppActive) return;
    purchase.getState().checkEntitlement().catch(logError);
    tracking.getState().refreshStatus().catch(logError);
  }, [isAppActive, purchase, tracking]);

  useEffect(() => {
    if (!isAppActive) return;
    let midnightTimer: ReturnType<typeof setTimeout>;
    function refreshDate() {
      const now = dayjs();
      clock.setState({ currentDate: toCalendarDate(now) });
      midnightTimer = setTimeout(refreshDate, now.add(1, 'day').startOf('day').diff(now));
    }
    refreshDate();
    return () => clearTimeout(midnightTimer);
  }, [isAppActive, clock]);
}
