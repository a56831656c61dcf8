import { HOUR, MINUTE, type CarHint, type LineState } from '@ttr/contract';
import { View } from 'react-native';
import { useOnline } from '../../../../core/backend';
import { useNow } from '../../../../core/clock';
import { useLines } from '../../../../shared/directory';
import { navigate } from '../../../../shared/navigation';
import {
  Button,
  CarStrip,
  Icon,
  LineStatePill,
  Text,
  Touchable,
} from '../../../../shared/ui';
import { legSpan, type Ride } from '../../rules/journey';
import { useWords } from '../../wording/words';
import { useStyles } from './itinerary.style';

export function CarAdvice({ hint }: { hint: CarHint }) {
  const { t, format } = useWords();
  const { car, cars = 0, purpose } = hint;
  const label = t(`car.${purpose}`, { car, exit: format.text(hint, 'exit') });
  return (
    <>
      {cars > 0 && (
        <View aria-hidden>
          <CarStrip
            label={label}
            cars={Array.from({ length: cars }, (_, index) => ({
              number: index + 1,
              marked: index + 1 === car,
            }))}
          />
        </View>
      )}
      <Text variant="caption" colour="muted">
        {label}
      </Text>
    </>
  );
}

export function LineTrouble({
  lineId,
  state,
}: {
  lineId: string;
  state: LineState;
}) {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Touchable
      onPress={() => navigate('LineStatus', { lineId })}
      style={styles.trouble}
    >
      <LineStatePill status={{ state }} />
      <Text bold variant="secondary" colour="primary">
        {t('lineStatus')}
      </Text>
    </Touchable>
  );
}

interface ToggleProps {
  count: number;
  open: boolean;
  onChange: (open: boolean) => void;
}

export function StopsToggle({ count, open, onChange }: ToggleProps) {
  const styles = useStyles();
  const { t } = useWords();
  return (
    <Touchable
      aria-expanded={open}
      onPress={() => onChange(!open)}
      style={styles.toggle}
    >
      <Text bold variant="secondary" colour="primary">
        {t('stops', { count })}
      </Text>
      <Icon
        name={open ? 'chevron-up' : 'chevron-down'}
        size={14}
        colour="primary"
      />
    </Touchable>
  );
}

/** A train that was due this long ago is no longer worth looking for. */
const LONG_GONE = 2 * HOUR;

export function TrainLink({ ride }: { ride: Ride }) {
  const { t } = useWords();
  const styles = useStyles();
  const online = useOnline();
  const now = useNow(MINUTE);
  const { lineId = '', tripId, serviceDate } = ride;
  const isTracked = useLines().byId.get(lineId)?.positionsSupported;
  if (!isTracked || !online || now > legSpan(ride).end + LONG_GONE) return null;
  return (
    <View style={styles.shrinking}>
      <Button
        variant="plain"
        icon="locate"
        label={t('whereIsTrain')}
        onPress={() =>
          navigate('PositionView', { lineId, tripId, serviceDate })
        }
      />
    </View>
  );
}
