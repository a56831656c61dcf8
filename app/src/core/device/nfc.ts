import { hexToBytes } from '@noble/hashes/utils.js';
import { Platform } from 'react-native';
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcTech,
} from 'react-native-nfc-manager';
import type { CardLink, CardReader } from './nfc.types';

/** Core NFC selects the system named in Info.plist, and adds the length byte itself. */
async function linkOnIos(prompt: string): Promise<CardLink> {
  await NfcManager.requestTechnology(NfcTech.FelicaIOS, {
    alertMessage: prompt,
  });
  const tag: { id?: string; idm?: string } | null = await NfcManager.getTag({
    readNdef: false,
  });
  return {
    idm: tag?.idm ? [...hexToBytes(tag.idm)] : undefined,
    exchange: command => NfcManager.sendFelicaCommandIOS(command),
  };
}

/** Reader mode keeps wallet apps from taking the card. */
async function linkOnAndroid(): Promise<CardLink> {
  await NfcManager.requestTechnology(NfcTech.NfcF, {
    isReaderModeEnabled: true,
    readerModeFlags:
      NfcAdapter.FLAG_READER_NFC_F | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
  });
  return {
    exchange: command =>
      NfcManager.transceive([command.length + 1, ...command]),
  };
}

const link = Platform.OS === 'ios' ? linkOnIos : linkOnAndroid;

/** Android takes a second to end a session, and would end a newer one with it. */
let lastSession: Promise<unknown> = Promise.resolve();
let cancellations = 0;

export const cardReader: CardReader = {
  async isAvailable() {
    try {
      if (!(await NfcManager.isSupported())) return false;
      await NfcManager.start();
      return await NfcManager.isEnabled();
    } catch {
      return false;
    }
  },

  async withCard(prompt, talk) {
    const cancellationsBefore = cancellations;
    const isCancelled = () => cancellations !== cancellationsBefore;
    await lastSession;
    if (isCancelled()) return undefined;
    try {
      return await talk(await link(prompt));
    } catch (error) {
      if (isCancelled() || error instanceof NfcError.UserCancel) return;
      throw error;
    } finally {
      if (!isCancelled()) lastSession = NfcManager.cancelTechnologyRequest();
    }
  },

  cancel() {
    cancellations++;
    lastSession = lastSession.then(() => NfcManager.cancelTechnologyRequest());
  },
};
