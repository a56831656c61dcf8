import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  form: { gap: space.sm, paddingTop: space.xs },
}));
