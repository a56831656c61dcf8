import { Platform } from 'react-native';

const hex = bytes => Buffer.from(bytes).toString('hex').toUpperCase();
const framed = body => [body.length + 1, ...body];

/** A FeliCa card whose transit system is not the one that a reader meets first. */
export function simulatedCard(blocksInHex) {
  const transitIdm = [0x01, 0x14, 0xb3, 0x66, 0x8f, 0x1a, 0x2c, 0x07];
  const firstIdm = [0x11, ...transitIdm.slice(1)];
  const blocks = blocksInHex.map(block => [...Buffer.from(block, 'hex')]);

  function read(body) {
    const [idm, rest] = [body.slice(1, 9), body.slice(9)];
    if (hex(idm) !== hex(transitIdm)) return undefined;
    const block = hex(rest.slice(0, 5)) === '010F090180' && blocks[rest[5]];
    return block
      ? [0x07, ...idm, 0, 0, 1, ...block]
      : [0x07, ...idm, 0x01, 0xa8];
  }

  return {
    transitIdm: hex(transitIdm),
    firstIdm: hex(firstIdm),
    /** Like a real card, it stays silent at a frame that it does not understand. */
    answer([length, ...body]) {
      if (length !== body.length + 1) return undefined;
      if (hex(body.slice(0, 3)) === '000003') {
        return framed([0x01, ...transitIdm, ...Array(8).fill(0xff), 0, 3]);
      }
      const reply = body[0] === 0x06 ? read(body) : undefined;
      return reply && framed(reply);
    },
  };
}

const ios = () => Platform.OS === 'ios';

function exchange(frame, callback) {
  const reply = nfcChip.exchangesLeft-- > 0 && nfcChip.card?.answer(frame);
  if (reply) callback(null, reply);
  else callback(ios() ? 'NFCError:100,Tag connection lost' : 'transceive fail');
}

/** The phone's NFC hardware, beneath react-native-nfc-manager's own JavaScript. */
export const nfcChip = {
  reset(state = {}) {
    Object.assign(nfcChip, {
      supported: true,
      enabled: true,
      card: undefined,
      exchangesLeft: Infinity,
      session: undefined,
      ...state,
    });
  },

  /** Holds a card to the phone while a session waits for one. */
  present(card) {
    const { techs, callback } = nfcChip.session;
    if (!techs.includes(ios() ? 'felica' : 'NfcF')) return;
    nfcChip.card = card;
    callback(null, techs[0]);
  },

  nativeModule: {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({}),
    isSupported: (_tech, callback) => callback(null, nfcChip.supported),
    isEnabled: callback => callback(null, nfcChip.enabled),
    start: callback => callback(nfcChip.supported ? null : 'no nfc support'),
    hasTagEventRegistration: callback => callback(null, true),
    requestTechnology(techs, _options, callback) {
      if (nfcChip.session) callback('Duplicated registration');
      else nfcChip.session = { techs, callback };
    },
    cancelTechnologyRequest(callback) {
      if (!nfcChip.card) {
        nfcChip.session?.callback(ios() ? 'NFCError:200,' : 'cancelled');
      }
      nfcChip.session = nfcChip.card = undefined;
      callback();
    },
    getTag: (_readNdef, callback) =>
      callback(
        null,
        // Core NFC selects the system that Info.plist names; Android takes the first.
        ios()
          ? { idm: nfcChip.card.transitIdm }
          : { id: nfcChip.card.firstIdm },
      ),
    transceive: (frame, callback) =>
      ios() ? callback('not supported') : exchange(frame, callback),
    // Core NFC adds the length byte itself.
    sendFelicaCommand: (body, callback) => exchange(framed(body), callback),
  },
};

nfcChip.reset();
