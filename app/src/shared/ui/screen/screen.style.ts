import { StyleSheet } from 'react-native';
import { makeStyles, TOUCH_TARGET } from '../../theme';

export const useStyles = makeStyles(({ colours, space }) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  fill: { flex: 1 },
  header: {
    minHeight: TOUCH_TARGET + 2 * space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
  rootTitles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
  },
  titles: { flex: 1, paddingRight: space.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colours.warningSoft,
  },
  pinned: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.xs,
  },
  content: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  spaced: { gap: space.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  footerItem: { flexGrow: 1, flexShrink: 1 },
  sampleStrip: { backgroundColor: colours.tint },
}));
