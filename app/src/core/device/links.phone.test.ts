import { Linking, Platform } from 'react-native';
import { openPartnerApp, openWebPage } from './links';

const stores = {
  appStoreUrl: 'https://ios.example/app',
  playStoreUrl: 'https://android.example/app',
};
const storePage = `https://${Platform.OS}.example/app`;
const opened = () => Linking.openURL.mock.calls.flat();

beforeEach(() => Linking.openURL.mockReset().mockResolvedValue(true));

test('a partner link opens the app if it is installed, and else its store page', async () => {
  await openPartnerApp({ appUrl: 'metro://trains', ...stores });
  expect(opened()).toEqual(['metro://trains']);

  Linking.openURL.mockRejectedValueOnce(new Error('Nothing handles it'));
  await openPartnerApp({ appUrl: 'metro://trains', ...stores });
  expect(opened().at(-1)).toBe(storePage);
});

test.each([
  'javascript:void(0)',
  ' JavaScript://%0A1',
  'FILE:///notes',
  'data:text/html,hi',
  'intent://x',
])('%s never opens', async url => {
  expect(await openWebPage(url)).toBe(false);
  expect(
    await openPartnerApp({ appUrl: url, appStoreUrl: url, playStoreUrl: url }),
  ).toBe(false);
  expect(opened()).toEqual([]);
});
