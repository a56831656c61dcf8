import { StyleSheet } from 'react-native';
import { makeStyles } from '../../../../shared/theme';

export const useStyles = makeStyles(({ colours, space }) => {
  const spread = {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  } as const;
  return {
    card: { gap: space.md },
    words: { gap: space.sm },
    heading: spread,
    fact: {
      ...spread,
      paddingTop: space.md,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderColor: colours.hairline,
    },
    factValue: { flexShrink: 1 },
    update: { flexDirection: 'row', gap: space.sm },
    updateWords: { flex: 1 },
  };
});
