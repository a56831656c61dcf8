import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { cardReader, useIsVisible } from '../../../../core/device';
import { readCard, type ReadFailure } from '../../felica/read-card';
import {
  cardForgotten,
  cardRead,
  selectLastRead,
} from '../../store/card.slice';
import { t } from '../../strings';

type Stage = 'waiting' | 'done' | ReadFailure;

/** Undefined until known. It looks again when the rider comes back from the system settings. */
function useReaderAvailable(visible: boolean) {
  const [available, setAvailable] = useState<boolean>();
  useEffect(() => {
    if (visible) void cardReader.isAvailable().then(setAvailable);
  }, [visible]);
  return available;
}

export function useCardBalanceViewModel() {
  const dispatch = useDispatch();
  const visible = useIsVisible();
  const available = useReaderAvailable(visible);
  const [stage, setStage] = useState<Stage>('waiting');
  const listening = visible && available === true && stage === 'waiting';

  useEffect(() => {
    if (!listening) return;
    let pending = true;
    void readCard(t('prompt')).then(outcome => {
      if (!pending) return;
      pending = false;
      if (typeof outcome === 'string') return setStage(outcome);
      dispatch(cardRead(outcome));
      setStage('done');
    });
    return () => {
      if (pending) cardReader.cancel();
      pending = false;
    };
  }, [dispatch, listening]);

  return {
    available,
    stage,
    lastRead: useSelector(selectLastRead),
    readAgain: () => setStage('waiting'),
    forget: () => dispatch(cardForgotten()),
  };
}
