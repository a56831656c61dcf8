import {
  calendarDay,
  DAY,
  instantAt,
  MINUTE,
  SEARCH_DAYS,
  timeModeSchema,
} from '@ttr/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../../core/clock';
import { joinParts } from '../../../../shared/format';
import {
  Button,
  DateTimePicker,
  Icon,
  Segmented,
  Text,
  Touchable,
} from '../../../../shared/ui';
import {
  isWholeDay,
  middleOfRiderDay,
  usualTiming,
  type Timing,
} from '../../rules/search';
import type { SearchFields } from '../../rules/search-form';
import { searchedDay } from '../../wording/search-words';
import { useWords, type Words } from '../../wording/words';
import { useStyles } from './timing-fields.style';

type Fields = Pick<SearchFields, 'timeMode' | 'when'>;

function timeText(words: Words, timing: Timing): string {
  const { t, format } = words;
  if (timing.isNow) return t('now');
  return isWholeDay(timing.timeMode)
    ? searchedDay(words, timing)
    : joinParts(format.dayAndClock(timing.when), format.zoneLabel);
}

interface Props {
  timing: Fields;
  onChange: (changes: Partial<Fields>) => void;
}

export function TimingFields({ timing: { timeMode, when }, onChange }: Props) {
  const styles = useStyles();
  const words = useWords();
  const { t, format } = words;
  const { zone } = format;
  const now = useNow(MINUTE);
  const [picking, setPicking] = useState(false);
  const timing =
    when === null ? usualTiming(timeMode, now, zone) : { timeMode, when };
  const value = timeText(words, timing);
  const today = calendarDay(now, zone);

  return (
    <View>
      <Segmented
        label={t('timeMode')}
        options={timeModeSchema.options.map(each => ({
          value: each,
          label: t(`timeMode.${each}`),
        }))}
        value={timeMode}
        onChange={chosen => onChange({ timeMode: chosen })}
      />
      <View style={styles.row}>
        <Touchable
          aria-label={t('labelled', { label: t('dateAndTime'), value })}
          onPress={() => setPicking(true)}
          style={styles.time}
        >
          <Icon name="time-outline" size={20} colour="accent" />
          <Text style={styles.value}>{value}</Text>
          <Icon name="chevron-down" size={16} colour="outline" />
        </Touchable>
        {when !== null && (
          <Button
            variant="plain"
            label={t(timeMode === 'depart' ? 'now' : 'resetTime')}
            onPress={() => onChange({ when: null })}
          />
        )}
      </View>
      <DateTimePicker
        open={picking}
        mode={isWholeDay(timeMode) ? 'date' : 'datetime'}
        title={t('dateAndTime')}
        value={
          isWholeDay(timeMode)
            ? middleOfRiderDay(timing.when, zone)
            : timing.when
        }
        min={instantAt(today - SEARCH_DAYS.before, 0, zone)}
        max={instantAt(today + SEARCH_DAYS.after, DAY - MINUTE, zone)}
        onPick={picked => onChange({ when: picked })}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}
