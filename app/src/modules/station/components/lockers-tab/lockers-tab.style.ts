import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, radius, space }) => ({
  bank: { gap: space.md },
  place: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  size: {
    flexGrow: 1,
    minWidth: 68,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colours.successSoft,
  },
  full: { backgroundColor: colours.dangerSoft },
}));
