import { makeStyles, TOUCH_TARGET } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, space, radius }) => {
  const round = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  } as const;

  return {
    toggles: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-around',
      gap: space.xs,
    },
    toggle: {
      minWidth: TOUCH_TARGET + space.sm,
      alignItems: 'center',
      gap: space.xs,
    },
    disc: { ...round, width: 40, height: 40, backgroundColor: colours.raised },
    tick: {
      ...round,
      position: 'absolute',
      right: -5,
      bottom: -2,
      width: 17,
      height: 17,
      backgroundColor: colours.card,
    },
  };
});
