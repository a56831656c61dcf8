import NetInfo from '@react-native-community/netinfo';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { SHORT_HISTORY } from './card-blocks';
import { nfcChip, simulatedCard } from './nfc-chip';
import { startStandIn } from './stand-in';

configure({ asyncUtilTimeout: 30_000 });

let backend;
let Root;

beforeAll(async () => {
  // Replies and timers update the app at their own pace, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  backend = await startStandIn();
  jest.doMock('../src/config/backend-address', () => ({
    BACKEND_ADDRESS: backend.url,
  }));
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  Root = register.mock.calls[0][1]();
});

afterAll(async () => {
  require('../src/config/query-client').queryClient.clear();
  await backend.stop();
});

const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }));
const seen = async text =>
  expect(await screen.findAllByText(text)).not.toHaveLength(0);

test('each tab shows what the backend has', async () => {
  render(<Root />);
  await seen('Sample timetable');
  await screen.findByRole('heading', { name: 'Route' });

  await press('tab', 'Status');
  await seen(/Yamanote/);
  await press('tab', 'Positions');
  await seen(/Line/);
  await press('tab', 'Stations');
  await seen('Star a station to keep it here');
  await seen(/^Shinjuku/);
  await press('tab', 'More');
  await seen('Services');
});

test('the reachability probe goes to our own backend', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: `${backend.url}/health`,
      useNativeReachability: false,
    }),
  );
});

test('a card is read, after a first try that is interrupted', async () => {
  async function holdCard() {
    await waitFor(() => expect(nfcChip.session).toBeDefined());
    await act(async () => nfcChip.present(simulatedCard(SHORT_HISTORY)));
  }
  render(<Root />);
  await press('tab', 'More');
  await press('button', 'Card balance');
  await seen('Hold the card to the top of the phone.');

  nfcChip.exchangesLeft = 5;
  await holdCard();
  await seen('Keep the card still and try again');

  nfcChip.exchangesLeft = Infinity;
  await press('button', 'Read a card');
  await holdCard();
  await seen('¥3,131');
  await seen('−¥209');
  await seen('Amount unknown');
});
