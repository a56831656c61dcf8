import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colours, radius }) => ({
  badge: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 3,
    borderRadius: radius.md,
    backgroundColor: colours.card,
  },
  smallBadge: { minWidth: 24, height: 24, borderWidth: 2.5 },
  code: { fontSize: 12, lineHeight: 15 },
  smallCode: { fontSize: 10, lineHeight: 13 },
  cars: { flexDirection: 'row', gap: 2 },
  car: {
    flex: 1,
    maxWidth: 40,
    minHeight: 24,
    justifyContent: 'center',
    borderRadius: 4,
  },
}));
