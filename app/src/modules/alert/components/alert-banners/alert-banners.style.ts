import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, space, radius }) => ({
  stack: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    gap: space.sm,
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  words: { flex: 1 },
}));
