import { Share } from 'react-native';

export type ShareOutcome = 'shared' | 'copied' | 'failed';

export const shareText = (message: string): Promise<ShareOutcome> =>
  Share.share({ message }).then(
    () => 'shared',
    () => 'failed',
  );
