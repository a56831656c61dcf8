import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  freshness: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
}));
