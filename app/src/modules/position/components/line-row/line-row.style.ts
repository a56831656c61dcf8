import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  link: { paddingRight: space.xs },
}));
