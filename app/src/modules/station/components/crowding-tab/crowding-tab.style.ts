import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, radius, space }) => ({
  card: { gap: space.sm },
  scale: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    marginVertical: space.sm,
  },
  step: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colours.raised,
  },
  people: { flexDirection: 'row' },
}));
