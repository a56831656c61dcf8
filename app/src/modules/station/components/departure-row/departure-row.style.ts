import { makeStyles, TOUCH_TARGET } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  wordsBelow: { flexBasis: '100%' },
  struck: { textDecorationLine: 'line-through' },
}));
