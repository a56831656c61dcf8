import {
  calendarDay,
  instantAt,
  parseHoursMinutes,
  type DailyHours,
} from '@ttr/contract';
import { useState } from 'react';
import { now } from '../../../../core/clock';
import { useFormat } from '../../../../shared/format';
import {
  DateTimePicker,
  FieldError,
  Group,
  Row,
  SectionHeader,
  SwitchRow,
} from '../../../../shared/ui';
import { useT } from '../../strings';

const NIGHT: DailyHours = { from: '22:00', to: '06:00' };
const ENDS = ['from', 'to'] as const;

interface Props {
  hours: DailyHours | undefined;
  onChange: (hours: DailyHours | undefined) => void;
}

export function QuietHours({ hours, onChange }: Props) {
  const t = useT();
  const { zone, zoneLabel, clock } = useFormat();
  const [editing, setEditing] = useState<keyof DailyHours>();
  const today = (time: string) =>
    instantAt(calendarDay(now(), zone), parseHoursMinutes(time), zone);

  return (
    <>
      <SectionHeader title={t('quiet')} />
      <Group>
        <SwitchRow
          title={t('quiet')}
          subtitle={t('quiet.hint')}
          value={hours !== undefined}
          onChange={on => onChange(on ? NIGHT : undefined)}
        />
        {hours &&
          ENDS.map(end => (
            <Row
              key={end}
              title={t(`quiet.${end}`)}
              subtitle={zoneLabel}
              value={hours[end]}
              onPress={() => setEditing(end)}
            />
          ))}
      </Group>
      {hours && hours.from === hours.to && (
        <FieldError message={t('quiet.empty')} />
      )}
      {hours &&
        ENDS.map(end => (
          <DateTimePicker
            key={end}
            mode="time"
            open={editing === end}
            title={t(`quiet.${end}`)}
            value={today(hours[end])}
            onPick={instant => onChange({ ...hours, [end]: clock(instant) })}
            onClose={() => setEditing(undefined)}
          />
        ))}
    </>
  );
}
