import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ space }) => ({
  picker: { flex: 1 },
  field: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  suggestions: { gap: space.md },
}));
