import type { Station } from '@ttr/contract';
import { useLines, useOperators } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import { Row } from '../../../../shared/ui';
import { linesOf, signName, whereabouts } from '../../rules/station-names';
import { useT } from '../../strings';

interface Props {
  station: Station;
  onPick: (station: Station) => void;
  /** Shown at the row's end, such as a distance. */
  value?: string;
  starred?: boolean;
}

export function StationRow({ station, onPick, value, starred }: Props) {
  const t = useT();
  const format = useFormat();
  const lines = linesOf(station, useLines().byId);
  const operators = useOperators().byId;
  const kind =
    lines.length > 0 && lines.every(line => line.mode === 'bus')
      ? 'bus-outline'
      : 'train-outline';
  return (
    <Row
      icon={starred ? 'star' : kind}
      title={signName(station, format.language)}
      subtitle={whereabouts(station, lines, operators, { format, t })}
      value={value}
      onPress={() => onPick(station)}
    />
  );
}
