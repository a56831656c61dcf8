import type { Instant } from '@ttr/contract';
import { useEffect, useState } from 'react';
import { useIsVisible } from '../device/visibility.hook';
import { now, onClockJump } from './backend-clock';

/** The backend's time, renewed at each multiple of `intervalMs` while the screen is visible. */
export function useNow(intervalMs: number): Instant {
  const [instant, setInstant] = useState(now);
  const visible = useIsVisible();

  useEffect(() => {
    if (!visible) return;
    const tick = () => {
      clearTimeout(timer);
      setInstant(now());
      timer = setTimeout(tick, intervalMs - (now() % intervalMs));
    };
    let timer = setTimeout(tick, 0);
    const unsubscribe = onClockJump(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [intervalMs, visible]);

  return instant;
}
