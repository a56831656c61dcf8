import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  crowding: { gap: space.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
}));
