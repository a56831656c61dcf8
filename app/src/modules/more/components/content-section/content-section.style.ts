import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, radius }) => ({
  picture: {
    width: 48,
    height: 48,
    borderRadius: radius.md,
    backgroundColor: colours.raised,
  },
}));
