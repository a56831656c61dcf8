import { StyleSheet } from 'react-native';
import { makeStyles } from '../shared/theme';

export const useStyles = makeStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
}));
