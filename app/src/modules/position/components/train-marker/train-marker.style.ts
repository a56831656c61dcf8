import { makeStyles } from '../../../../shared/theme';
import { MARKER_LINE } from '../../rules/schematic-layout';

export const useStyles = makeStyles(({ colours, space, radius, shadow }) => ({
  place: { position: 'absolute', top: 0 },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: 3,
    paddingRight: space.xs,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colours.card,
    backgroundColor: colours.card,
    ...shadow,
  },
  stale: {
    borderColor: colours.raised,
    backgroundColor: colours.raised,
    boxShadow: 'none',
  },
  selected: { backgroundColor: colours.tint },
  outlined: { borderColor: colours.accent },
  words: { flex: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  kind: { flex: 1, fontSize: 13, lineHeight: MARKER_LINE },
  destination: { fontSize: 13, lineHeight: MARKER_LINE },
  lastUpdated: { fontSize: 11, lineHeight: MARKER_LINE },
  delay: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  freshDelay: { backgroundColor: colours.warningSoft },
}));
