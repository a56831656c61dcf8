import { StyleSheet } from 'react-native';
import { makeStyles, TOUCH_TARGET } from '../../theme';

export const useStyles = makeStyles(({ colours, space, radius }) => ({
  item: { backgroundColor: colours.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  later: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
  },
  last: {
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },

  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  beside: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  below: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  words: { flex: 1 },
  wordsAbove: { alignSelf: 'stretch' },
  value: { maxWidth: '55%', textAlign: 'right' },

  track: {
    width: 50,
    padding: 2,
    alignItems: 'flex-start',
    borderRadius: radius.pill,
    backgroundColor: colours.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colours.card,
  },

  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
  },
  headerTitle: { flexShrink: 1, paddingVertical: space.xs },
  // Keeps its touch target without making the header taller.
  headerAction: { marginVertical: -space.sm },

  swiped: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colours.card,
  },
  deletion: {
    minWidth: 2 * TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colours.danger,
  },
}));
