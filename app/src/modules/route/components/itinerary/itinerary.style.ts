import { makeStyles, TOUCH_TARGET } from '../../../../shared/theme';

export const TIME_WIDTH = 48;

/** From this text size on, nothing stands beside the words: times and badges go above them. */
export const STACKED_FROM = 1.4;

const dot = (size: number) =>
  ({
    position: 'absolute',
    top: '50%',
    marginTop: -size / 2,
    width: size,
    height: size,
    borderRadius: size / 2,
  }) as const;

const wrapping = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  alignContent: 'center',
} as const;

export const useStyles = makeStyles(({ colours, space, radius }) => ({
  row: { flexDirection: 'row' },
  time: { justifyContent: 'center' },
  track: { width: 22, marginRight: space.sm, alignItems: 'center' },
  rail: { flex: 1, width: 8 },
  footpath: {
    flex: 1,
    borderLeftWidth: 3,
    borderStyle: 'dotted',
    borderColor: colours.outline,
  },
  marker: {
    ...dot(16),
    borderWidth: 3,
    borderColor: colours.text,
    backgroundColor: colours.card,
  },
  stopMarker: { ...dot(5), backgroundColor: colours.card },
  words: { flex: 1, justifyContent: 'center' },
  shrinking: { flexShrink: 1, maxWidth: '100%' },
  stacked: { alignItems: 'flex-start' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  station: {
    ...wrapping,
    minHeight: TOUCH_TARGET,
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  through: {
    alignSelf: 'flex-start',
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colours.raised,
  },
  ride: { gap: space.xs, paddingTop: space.xs },
  links: { ...wrapping, minHeight: space.sm, columnGap: space.md },
  toggle: {
    ...wrapping,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    gap: 2,
  },
  trouble: { ...wrapping, minHeight: TOUCH_TARGET, columnGap: space.sm },
  stop: { paddingVertical: space.xs },
}));
