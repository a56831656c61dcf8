import { StyleSheet } from 'react-native';
import { makeStyles, TOUCH_TARGET } from '../../theme';

export const useStyles = makeStyles(({ colours, space, radius, dark }) => ({
  // Reaches past the screen's side margins, so that it scrolls from edge to edge.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { paddingHorizontal: space.lg },
  stripItems: { flexDirection: 'row', columnGap: space.sm },
  wrapped: { flexWrap: 'wrap' },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },

  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  chosenPill: {
    borderColor: colours.primary,
    backgroundColor: colours.primary,
  },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colours.danger,
  },

  segments: {
    flexDirection: 'row',
    borderRadius: radius.lg,
    backgroundColor: colours.raised,
  },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET, padding: 3 },
  segmentFace: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg - 3,
  },
  chosenSegment: { backgroundColor: dark ? colours.page : colours.card },

  tabs: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  tab: {
    paddingHorizontal: space.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosenTab: { borderColor: colours.primary },
}));
