import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  form: { gap: space.sm, paddingVertical: space.xs },
}));
