import type { Incident } from '@ttr/contract';
import { View } from 'react-native';
import { joinParts, useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { TONES } from '../../../../shared/theme';
import {
  Card,
  Icon,
  SectionHeader,
  STATE_LOOKS,
  Text,
} from '../../../../shared/ui';
import { useT } from '../../strings';
import { useStyles } from './incident-card.style';

/** Newest first. A single update would only repeat the message above it. */
export function UpdateList({ updates }: Pick<Incident, 'updates'>) {
  const styles = useStyles();
  const t = useT();
  const common = useCommonT();
  const format = useFormat();
  if (updates.length < 2) return null;

  return (
    <>
      <SectionHeader title={t('updates')} />
      <Card style={styles.card}>
        {[...updates].reverse().map((update, i) => {
          const { icon, tone } = STATE_LOOKS[update.state];
          return (
            <View accessible key={i} style={styles.update}>
              <Icon name={icon} size={20} colour={TONES[tone].ink} />
              <View style={styles.updateWords}>
                <Text bold variant="secondary">
                  {joinParts(
                    format.moment(update.at),
                    common(`state.${update.state}`),
                  )}
                </Text>
                <Text variant="secondary" colour="muted">
                  {format.text(update, 'message')}
                </Text>
              </View>
            </View>
          );
        })}
      </Card>
    </>
  );
}
