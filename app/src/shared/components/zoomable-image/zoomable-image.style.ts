import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colours, radius, space, shadow }) => ({
  card: {
    ...shadow,
    backgroundColor: colours.card,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  // Pictures are drawn for paper, and may be transparent.
  frame: { width: '100%', overflow: 'hidden', backgroundColor: '#ffffff' },
  fill: { width: '100%', height: '100%' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderTopColor: colours.hairline,
  },
  hint: { flex: 1 },
}));
