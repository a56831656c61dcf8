import { makeStyles, TOUCH_TARGET } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, space }) => ({
  head: { gap: space.sm },
  selectors: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  selector: { flexGrow: 1, flexShrink: 1 },
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  hour: { flexDirection: 'row', paddingBottom: space.sm },
  currentHour: { backgroundColor: colours.tint },
  hourLabel: {
    minWidth: TOUCH_TARGET,
    paddingTop: space.lg,
    paddingHorizontal: space.sm,
  },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  marks: { fontSize: 11, lineHeight: 14 },
  minute: { fontSize: 18, lineHeight: 26 },
  legend: { gap: space.xs, paddingVertical: space.md },
  legendItems: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
  },
}));
