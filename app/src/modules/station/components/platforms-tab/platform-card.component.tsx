import type { PlatformExit, PlatformHint } from '@ttr/contract';
import { View } from 'react-native';
import { useLines } from '../../../../shared/directory';
import { joinParts, useFormat } from '../../../../shared/format';
import { useCommonT } from '../../../../shared/i18n';
import { Card, CarStrip, Icon, LineBadge, Text } from '../../../../shared/ui';
import { useT } from '../../strings';
import { useStyles } from './platforms-tab.style';

const ICONS = {
  exit: 'exit-outline',
  transfer: 'swap-horizontal',
  lift: 'chevron-expand',
  stairs: 'footsteps-outline',
} as const;

function Train({
  platform: { cars, frontCar, carHints },
}: {
  platform: PlatformExit;
}) {
  const t = useT();
  const styles = useStyles();
  const count = Math.max(cars ?? 0, ...carHints.map(({ car }) => car));
  const drawn = Array.from({ length: count }, (_, i) => ({
    number: i + 1,
    marked: carHints.some(({ car }) => car === i + 1),
  }));
  const leftwards = frontCar === 1;
  return (
    <View style={styles.train}>
      {frontCar !== undefined && (
        <View
          aria-hidden
          style={[styles.travel, !leftwards && styles.travelRight]}
        >
          <Icon
            name={leftwards ? 'arrow-back' : 'arrow-forward'}
            size={14}
            colour="muted"
          />
          <Text variant="caption" colour="muted">
            {t('travel')}
          </Text>
        </View>
      )}
      <CarStrip
        cars={drawn}
        label={joinParts(
          cars === undefined ? t('someCars') : t('train', { count }),
          frontCar !== undefined && t('frontCar', { car: frontCar }),
        )}
      />
    </View>
  );
}

function Hint({ hint }: { hint: PlatformHint }) {
  const t = useT();
  const format = useFormat();
  const styles = useStyles();
  const toLine = useLines().byId.get(hint.toLineId ?? '');
  return (
    <View accessible style={styles.hint}>
      <View style={styles.car}>
        <Text
          bold
          centred
          variant="secondary"
          colour="primary"
          maxFontSizeMultiplier={1.4}
        >
          {t('car', { car: hint.car })}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="secondary">{format.text(hint, 'exit')}</Text>
        <Text variant="caption" colour="muted">
          {`${t(`hint.${hint.kind}`)} · `}
          <Text
            bold={hint.stepFree === 'yes'}
            colour={hint.stepFree === 'yes' ? 'success' : 'muted'}
          >
            {t(`stepFree.${hint.stepFree}`)}
          </Text>
        </Text>
      </View>
      {toLine ? (
        <LineBadge line={toLine} small />
      ) : (
        <Icon name={ICONS[hint.kind]} size={22} colour="muted" />
      )}
    </View>
  );
}

export function PlatformCard({ platform }: { platform: PlatformExit }) {
  const common = useCommonT();
  const format = useFormat();
  const { directionName } = platform;
  return (
    <Card style={useStyles().platform}>
      <Text bold role="heading">
        {joinParts(
          common('platform', { platform: platform.platform }),
          directionName && format.name(directionName),
        )}
      </Text>
      <Train platform={platform} />
      {platform.carHints.map(hint => (
        <Hint key={hint.kind + hint.exit} hint={hint} />
      ))}
    </Card>
  );
}
