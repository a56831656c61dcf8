import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, radius, space }) => ({
  platform: { gap: space.md },
  train: { gap: space.xs },
  travel: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  travelRight: { flexDirection: 'row-reverse' },
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  car: {
    minWidth: 58,
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colours.tint,
  },
  words: { flex: 1 },
}));
