import { makeStyles, TOUCH_TARGET } from '../../theme';

export const useStyles = makeStyles(({ colours, space, radius, shadow }) => ({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  boxed: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  plain: { minWidth: TOUCH_TARGET, paddingHorizontal: space.xs },
  shrinking: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    padding: space.lg,
    borderRadius: radius.xl,
    backgroundColor: colours.card,
    ...shadow,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.lg,
  },
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  noticeBody: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 10,
  },
}));
