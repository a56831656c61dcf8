import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, space, radius }) => ({
  item: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  sectionTop: {
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  sectionBottom: {
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  rail: { width: 20, alignItems: 'center' },
  track: { flex: 1, width: 6, alignItems: 'center', justifyContent: 'center' },
  dash: { width: 4, height: '55%', borderRadius: 2 },
  stop: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 3,
    backgroundColor: colours.card,
  },
  name: { flex: 1, paddingVertical: 6 },
}));
