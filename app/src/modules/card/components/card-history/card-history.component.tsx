import { parseDay } from '@ttr/contract';
import { View } from 'react-native';
import { joinParts, useFormat } from '../../../../shared/format';
import { Card, Group, Row, SectionHeader, Text } from '../../../../shared/ui';
import type { CardRead } from '../../store/card.slice';
import { useT } from '../../strings';

function Amount({ yen }: { yen: number | null }) {
  const t = useT();
  const { money } = useFormat();
  if (yen === null) {
    return (
      <Text variant="secondary" colour="muted">
        {t('unknownAmount')}
      </Text>
    );
  }
  return (
    <Text bold colour={yen > 0 ? 'success' : 'text'}>
      {yen < 0 ? `−${money(-yen)}` : `${yen > 0 ? '+' : ''}${money(yen)}`}
    </Text>
  );
}

interface Props {
  read: CardRead;
  onForget: () => void;
}

export function CardHistory({ read, onForget }: Props) {
  const t = useT();
  const format = useFormat();
  return (
    <>
      <Card>
        <Text variant="secondary" colour="muted">
          {t('balance')}
        </Text>
        <Text variant="title" aria-live="polite">
          {format.money(read.balance)}
        </Text>
        <Text variant="caption" colour="muted">
          {t('readAt', { time: format.moment(read.readAt) })}
        </Text>
      </Card>
      <View>
        <SectionHeader title={t('history')} onClearAll={onForget} />
        <Group>
          {read.history.map(({ kind, date, amount, balance }, index) => (
            <Row
              key={index}
              title={t(`kind.${kind}`)}
              subtitle={joinParts(
                date && format.fullDate(parseDay(date)),
                t('balanceAfter', { amount: format.money(balance) }),
              )}
              trailing={<Amount yen={amount} />}
            />
          ))}
        </Group>
      </View>
    </>
  );
}
