import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, radius }) => ({
  dot: {
    position: 'absolute',
    top: 6,
    right: 5,
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colours.warningSolid,
    pointerEvents: 'none',
  },
}));
