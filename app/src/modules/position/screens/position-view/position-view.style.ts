import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  fill: { flex: 1 },
  directions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.md,
  },
  direction: { flexShrink: 1 },
  rightward: { textAlign: 'right' },
  states: { padding: space.lg, gap: space.md },
  drawing: { paddingBottom: space.xl },
}));
