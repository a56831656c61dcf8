import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.sm },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  place: { flexGrow: 1, flexShrink: 1 },
}));
