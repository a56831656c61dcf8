import {
  calendarDay,
  formatClock,
  formatDay,
  instantAt,
  parseDay,
  parseHoursMinutes,
  type Instant,
} from '@ttr/contract';
import { useState, type InputHTMLAttributes } from 'react';
import { View } from 'react-native';
import { FONT_FAMILY } from '../../../core/device';
import { useFormat } from '../../format';
import { useCommonT } from '../../i18n';
import { useTheme } from '../../theme';
import { Button } from '../basics/button.component';
import { Text } from '../basics/text.component';
import { Sheet } from '../sheet/sheet.component';
import type { DateTimePickerProps } from './date-time-picker.types';
import { useStyles } from './fields.style';

function Input({
  label,
  ...input
}: InputHTMLAttributes<HTMLInputElement> & { label: string }) {
  const { colours, radius, space, dark } = useTheme();
  return (
    <View style={useStyles().field}>
      <Text bold variant="secondary" colour="muted">
        {label}
      </Text>
      <input
        {...input}
        aria-label={label}
        style={{
          font: `1rem ${FONT_FAMILY}`,
          color: colours.text,
          colorScheme: dark ? 'dark' : 'light',
          background: colours.card,
          border: `1px solid ${colours.hairline}`,
          borderRadius: radius.lg,
          padding: space.md,
        }}
      />
    </View>
  );
}

function Form({ mode, value, min, max, onPick, onClose }: DateTimePickerProps) {
  const { zone } = useFormat();
  const t = useCommonT();
  const dateOf = (instant: Instant) => formatDay(calendarDay(instant, zone));
  const [date, setDate] = useState(dateOf(value));
  const [time, setTime] = useState(formatClock(value, zone));
  const picked = instantAt(parseDay(date), parseHoursMinutes(time), zone);

  return (
    <>
      {mode !== 'time' && (
        <Input
          type="date"
          label={t('date')}
          value={date}
          min={min === undefined ? undefined : dateOf(min)}
          max={max === undefined ? undefined : dateOf(max)}
          onChange={event => setDate(event.target.value)}
        />
      )}
      {mode !== 'date' && (
        <Input
          type="time"
          label={t('time')}
          value={time}
          onChange={event => setTime(event.target.value)}
        />
      )}
      <Button
        label={t('done')}
        disabled={Number.isNaN(picked)}
        onPress={() => {
          onPick(picked);
          onClose();
        }}
      />
    </>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { open, title, onClose } = props;
  const { zoneLabel } = useFormat();
  return (
    <Sheet open={open} title={title} subtitle={zoneLabel} onClose={onClose}>
      <Form {...props} />
    </Sheet>
  );
}
