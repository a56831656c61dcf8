import { StyleSheet } from 'react-native';
import { makeStyles, TOUCH_TARGET } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, space }) => ({
  stop: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  station: { flexGrow: 1, flexShrink: 1 },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    gap: space.sm,
    marginLeft: 'auto',
  },
  struck: { textDecorationLine: 'line-through' },
  turn: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
}));
