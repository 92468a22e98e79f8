import {useEffect, useState} from 'react';

import {selectClockOffset} from '../../features/sync/serverSlice';
import {selectIsActive} from '../../features/sync/sessionSlice';
import {useAppSelector} from '../../redux/hooks';
import {useServices} from '../services/ServicesContext';

const TICK_INTERVAL_MS = 15_000;

/** Returns the time by the server's clock, in epoch milliseconds, and keeps it current. */
export function useNow(): number {
  const {clock} = useServices();
  // Rounding keeps the jitter of each measurement from rendering every caller again.
  const offsetMs = useAppSelector(
    state => Math.round(selectClockOffset(state) / 1000) * 1000,
  );
  const isActive = useAppSelector(selectIsActive);
  const [deviceTime, setDeviceTime] = useState(() => clock.now());

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const readClock = () => setDeviceTime(clock.now());
    readClock();
    const timer = setInterval(readClock, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isActive, offsetMs]);

  return deviceTime + offsetMs;
}
