import { View } from 'react-native';
import { useFormat } from '../../../../shared/format';
import type { Colour } from '../../../../shared/theme';
import { Icon, STATE_LOOKS, Text } from '../../../../shared/ui';
import type { Segment } from '../../rules/bar-layout';
import type { TroubleOf } from '../../rules/journey';
import { MODE_LOOKS, ON_MODE_FILL } from '../mode-looks';
import { BLOCKED_FILL, STRIPE_PITCH, useStyles } from './timeline-bar.style';

/** The widths from which a block has room for its label, and for the mode's icon beside that. */
const ROOM = {
  code: { label: 0, icon: 48 },
  railName: { label: 40, icon: 104 },
  otherName: { label: 72, icon: 0 },
};

function Stripes({ width }: { width: number }) {
  const styles = useStyles();
  return Array.from({ length: Math.ceil(width / STRIPE_PITCH) }, (_, index) => (
    <View key={index} style={[styles.stripe, { left: index * STRIPE_PITCH }]} />
  ));
}

/** Filled with its mode's colour, over a band of its line's. */
export function RideBlock({
  ride,
  runsOn,
  x,
  width,
}: Extract<Segment, { kind: 'ride' }>) {
  const styles = useStyles();
  const format = useFormat();
  const { line, mode, blocked, staySeated } = ride;
  const { icon, fill } = MODE_LOOKS[mode];
  const roomForName = mode === 'rail' ? ROOM.railName : ROOM.otherName;
  const room = line?.code ? ROOM.code : roomForName;
  const label = line && width >= room.label && (line.code ?? format.name(line));

  return (
    <View
      testID={`${mode}-leg`}
      style={[
        styles.block,
        staySeated && styles.joinedBefore,
        runsOn && styles.joinedAfter,
        { left: x, width, backgroundColor: blocked ? BLOCKED_FILL : fill },
      ]}
    >
      {blocked && <Stripes width={width} />}
      <View style={styles.blockLabel}>
        {(!label || width >= room.icon) && (
          <Icon name={icon} size={14} tint={ON_MODE_FILL} />
        )}
        {label && (
          <Text
            bold
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.blockText}
          >
            {label}
          </Text>
        )}
      </View>
      {line && <View style={[styles.band, { backgroundColor: line.colour }]} />}
    </View>
  );
}

type Trouble = NonNullable<ReturnType<TroubleOf>>;

const BADGE_COLOURS: Record<Trouble, Colour> = {
  suspended: 'dangerSolid',
  delay: 'warningSolid',
  resumed: 'accent',
  info: 'accent',
};

interface BadgeProps {
  state: Trouble | undefined;
  hasNoBikes: boolean;
  /** Where the ride's block ends. */
  x: number;
}

export function TroubleBadge({ state, hasNoBikes, x }: BadgeProps) {
  const styles = useStyles();
  const look = hasNoBikes ? 'suspended' : state;
  if (!look) return null;
  return (
    <View testID={`${look}-badge`} style={[styles.badge, { left: x }]}>
      <Icon
        name={STATE_LOOKS[look].icon}
        size={19}
        colour={BADGE_COLOURS[look]}
      />
    </View>
  );
}
