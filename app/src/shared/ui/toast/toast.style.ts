import { makeStyles } from '../../theme';

export const useStyles = makeStyles(({ colours, space, radius }) => ({
  toast: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colours.text,
  },
  message: { flexShrink: 1 },
}));
