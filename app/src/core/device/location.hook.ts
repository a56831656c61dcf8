import type { Point } from '@ttr/contract';
import { useCallback, useEffect, useState } from 'react';
import { checkLocationAccess, findLocation } from './location';
import { useIsVisible } from './visibility.hook';

interface LocationState {
  status: 'unknown' | 'unasked' | 'denied' | 'locating' | 'failed' | 'found';
  point?: Point;
}

async function look(): Promise<LocationState> {
  try {
    const found = await findLocation();
    return found === 'denied'
      ? { status: 'denied' }
      : { status: 'found', point: found };
  } catch {
    return { status: 'failed' };
  }
}

/** With `auto`, it locates whenever the screen comes into view, if the rider has already allowed that. */
export function useLocation({ auto = false } = {}) {
  const [state, setState] = useState<LocationState>({ status: 'unknown' });
  const visible = useIsVisible();

  const locate = useCallback(async () => {
    setState(last => (last.point ? last : { status: 'locating' }));
    const result = await look();
    setState(result);
    return result.point;
  }, []);

  useEffect(() => {
    if (!visible) return;
    void checkLocationAccess()
      .catch(() => 'unasked' as const)
      .then(access => {
        if (access === 'granted' && auto) return void locate();
        const status = access === 'granted' ? 'unknown' : access;
        // Android's check cannot tell a refusal from a question never asked.
        setState(last =>
          last.status === 'denied' && status === 'unasked' ? last : { status },
        );
      });
  }, [auto, locate, visible]);

  return { ...state, locate };
}
