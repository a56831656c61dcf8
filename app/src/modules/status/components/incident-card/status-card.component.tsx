import type { LineStatus } from '@ttr/contract';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../../shared/format';
import { Card, LineStatePill, Text } from '../../../../shared/ui';
import { useStyles } from './incident-card.style';

interface Props extends PropsWithChildren {
  item: Pick<LineStatus, 'state' | 'message' | 'messageEn'>;
  when: string;
}

/** A state, when it was so, and its message in full. */
function StatusWords({ item, when }: Props) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View style={styles.words}>
      <View style={styles.heading}>
        <LineStatePill status={item} />
        <Text variant="caption" colour="muted">
          {when}
        </Text>
      </View>
      <Text selectable>{format.text(item, 'message')}</Text>
    </View>
  );
}

export function StatusCard({ children, ...words }: Props) {
  return (
    <Card style={useStyles().card}>
      <StatusWords {...words} />
      {children}
    </Card>
  );
}
