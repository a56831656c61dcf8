import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  messages: { gap: space.md },
  routes: { gap: space.lg, paddingTop: 2 },
}));
