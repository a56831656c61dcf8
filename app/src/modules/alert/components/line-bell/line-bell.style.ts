import { makeStyles, TOUCH_TARGET } from '../../../../shared/theme';

export const useStyles = makeStyles(() => ({
  bell: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
