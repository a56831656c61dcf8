import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  top: { gap: space.md },
  heading: { paddingTop: space.md, paddingBottom: space.xs },
  nothing: { paddingTop: space.md },
}));
