import { StyleSheet } from 'react-native';
import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colours, space, radius }) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colours.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colours.card,
    boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.14)',
    pointerEvents: 'none',
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colours.hairline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
}));
