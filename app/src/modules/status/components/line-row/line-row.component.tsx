import { memo } from 'react';
import { joinParts, useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { navigate } from '../../../../shared/navigation';
import { LineBadge, LineStatePill, Row } from '../../../../shared/ui';
import { isUnconfirmed, type LineEntry } from '../../rules/line-entry';
import { useT } from '../../strings';

const MOST_LETTERS = 70;

const shortened = (text: string) =>
  text.length > MOST_LETTERS
    ? `${Array.from(text).slice(0, MOST_LETTERS).join('')}…`
    : text;

interface Props extends LineEntry {
  /** For a row that stands outside its operator's group. */
  withOperator?: boolean;
}

export const LineRow = memo(function LineRow({
  withOperator,
  ...entry
}: Props) {
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  const { line, operator, status } = entry;
  const isNormal = status.state === 'normal';
  const time = format.moment(status.updatedAt);
  // Their summaries already name a time.
  const timed = status.state === 'resumed' || isUnconfirmed(entry);

  return (
    <Row
      leading={<LineBadge line={line} />}
      title={format.name(line)}
      subtitle={joinParts(
        withOperator && format.name(operator),
        isNormal && status.upstreamLineIds && !timed
          ? t('row.upstream')
          : shortened(format.text(status, 'summary')),
        isNormal && status.planned && t('row.planned'),
        !timed &&
          (status.expectedResumeAt ? common('updatedAt', { time }) : time),
      )}
      trailing={<LineStatePill status={status} />}
      onPress={() => navigate('LineStatus', { lineId: line.id })}
    />
  );
});
