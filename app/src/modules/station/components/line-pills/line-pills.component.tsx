import { useLines } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import { Pills } from '../../../../shared/ui';
import { useT } from '../../strings';

interface Props {
  lineIds: readonly string[];
  value: string;
  onChange: (lineId: string) => void;
}

export function LinePills({ lineIds, value, onChange }: Props) {
  const t = useT();
  const format = useFormat();
  const { byId } = useLines();
  const options = lineIds
    .flatMap(id => byId.get(id) ?? [])
    .map(line => ({
      value: line.id,
      label: `${line.code ?? ''} ${format.name(line)}`.trim(),
    }));
  return (
    <Pills
      label={t('line')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
