import { makeStyles } from '../../../../shared/theme';
import { ON_MODE_FILL } from '../mode-looks';

export const BLOCKED_FILL = '#6e6e73';
export const STRIPE_PITCH = 14;

const TRACK_HEIGHT = 46;
const BLOCK_HEIGHT = 32;
const BLOCK_TOP = (TRACK_HEIGHT - BLOCK_HEIGHT) / 2;
const BADGE_SIZE = 20;

const fullHeight = { position: 'absolute', top: 0, bottom: 0 } as const;

export const useStyles = makeStyles(({ colours, radius }) => {
  const connector = {
    position: 'absolute',
    top: 0,
    height: TRACK_HEIGHT / 2 + 1,
    borderBottomWidth: 2,
    borderColor: colours.outline,
  } as const;

  return {
    track: { height: TRACK_HEIGHT },
    gridLine: { ...fullHeight, width: 1, backgroundColor: colours.hairline },
    squeezed: { ...fullHeight, backgroundColor: colours.raised, opacity: 0.6 },
    walk: { ...connector, alignItems: 'center', justifyContent: 'flex-end' },
    wait: { ...connector, borderStyle: 'dotted' },
    block: {
      position: 'absolute',
      top: BLOCK_TOP,
      height: BLOCK_HEIGHT,
      borderRadius: radius.sm,
      overflow: 'hidden',
    },
    joinedBefore: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
    joinedAfter: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
    blockLabel: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      paddingHorizontal: 1,
    },
    blockText: { flexShrink: 1, fontSize: 11, color: ON_MODE_FILL },
    // The hairline keeps a blue line apart from the blue of rail.
    band: { height: 8, borderTopWidth: 1, borderColor: colours.card },
    stripe: {
      ...fullHeight,
      width: STRIPE_PITCH / 2,
      backgroundColor: '#00000030',
      transform: [{ skewX: '-35deg' }],
    },
    badge: {
      position: 'absolute',
      top: -2,
      marginLeft: -BADGE_SIZE * 0.6,
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colours.card,
    },
  };
});
