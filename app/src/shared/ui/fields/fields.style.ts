import { FONT_FAMILY } from '../../../core/device';
import { makeStyles, TOUCH_TARGET, TYPE_SCALE } from '../../theme';

export const useStyles = makeStyles(({ colours, space, radius }) => ({
  field: { gap: 6 },
  box: {
    minHeight: TOUCH_TARGET + 2,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  focused: { borderColor: colours.accent },
  invalid: { borderColor: colours.danger },
  input: {
    fontFamily: FONT_FAMILY,
    fontSize: TYPE_SCALE.body.fontSize,
    includeFontPadding: false,
    color: colours.text,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  multiline: { minHeight: 160, textAlignVertical: 'top' },
  search: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  // The box around it shows the focus.
  searchInput: { flex: 1, minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
  error: { flexDirection: 'row', gap: space.xs },
  errorText: { flexShrink: 1 },
}));
