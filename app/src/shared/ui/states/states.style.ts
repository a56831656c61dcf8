import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colours, space, radius }) => ({
  empty: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl },
  emptyIcon: {
    padding: space.md,
    borderRadius: radius.pill,
    backgroundColor: colours.tint,
  },
  emptyAction: { marginTop: space.sm, maxWidth: '100%' },
  crash: {
    flex: 1,
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: colours.page,
  },
  bone: {
    height: 64,
    marginBottom: space.md,
    borderRadius: radius.lg,
    backgroundColor: colours.raised,
  },
}));
