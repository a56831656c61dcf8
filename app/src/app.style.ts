import { makeStyles } from './shared/theme';

export const useStyles = makeStyles(({ colours }) => ({
  page: { flex: 1, backgroundColor: colours.page },
}));
