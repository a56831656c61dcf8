import { makeStyles } from '../../../../shared/theme';

export const TICK_LABEL_WIDTH = 50;

/** Any larger, and the first and last labels would leave the screen. */
export const MAX_LABEL_SCALE = 1.4;

export const useStyles = makeStyles(({ colours, space }) => ({
  ruler: {
    flexDirection: 'row',
    marginHorizontal: -space.lg,
    paddingLeft: 2 * space.lg,
    paddingVertical: space.xs,
    overflow: 'hidden',
    backgroundColor: colours.page,
  },
  // Each label is centred on a point of no width, so that the ruler takes the height of its text.
  tick: { width: 0, alignItems: 'center' },
  tickLabel: { width: TICK_LABEL_WIDTH * MAX_LABEL_SCALE },
  cards: { gap: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1 },
}));
