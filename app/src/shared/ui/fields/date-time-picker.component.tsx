import {
  calendarDay,
  DAY,
  instantAt,
  timeOfDay,
  type Instant,
} from '@ttr/contract';
import { useMemo } from 'react';
import ModalPicker from 'react-native-modal-datetime-picker';
import { useFormat } from '../../format';
import { useCommonT } from '../../i18n';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from './date-time-picker.types';

// The library joins Android's date and time dialogs in the phone's zone, whatever zone it is
// given. So the picker is handed dates on which the phone's clock reads as the network's does.

function toPhoneDate(instant: Instant, zone: string): Date {
  const wall = calendarDay(instant, zone) * DAY + timeOfDay(instant, zone);
  const read = new Date(wall);
  return new Date(
    read.getUTCFullYear(),
    read.getUTCMonth(),
    read.getUTCDate(),
    read.getUTCHours(),
    read.getUTCMinutes(),
  );
}

function fromPhoneDate(date: Date, zone: string): Instant {
  const midnight = Date.UTC(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
  );
  const time = Date.UTC(1970, 0, 1, date.getHours(), date.getMinutes());
  return instantAt(midnight / DAY, time, zone);
}

function usePhoneDate(instant: Instant | undefined, zone: string) {
  const time = instant === undefined ? instant : +toPhoneDate(instant, zone);
  // A new Date object would reset the dialog that is open.
  return useMemo(() => (time === undefined ? time : new Date(time)), [time]);
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { zone, language } = useFormat();
  const t = useCommonT();
  return (
    <ModalPicker
      is24Hour
      isVisible={props.open}
      mode={props.mode}
      date={usePhoneDate(props.value, zone)}
      minimumDate={usePhoneDate(props.min, zone)}
      maximumDate={usePhoneDate(props.max, zone)}
      locale={language === 'ja' ? 'ja_JP' : 'en_GB'}
      isDarkModeEnabled={useTheme().dark}
      confirmTextIOS={t('done')}
      cancelTextIOS={t('cancel')}
      onCancel={props.onClose}
      onConfirm={date => {
        props.onPick(fromPhoneDate(date, zone));
        props.onClose();
      }}
    />
  );
}
