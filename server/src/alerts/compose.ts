import {
  formatInstant,
  textIn,
  type DeviceMessage,
  type Language,
} from '@ttr/contract';
import type { Directory } from '../directory';
import type { AlertState } from './change-log';
import type { Alert } from './replay';

export type Draft = Omit<DeviceMessage, 'id'>;

interface Phrases {
  states: Record<AlertState, string>;
  title(line: string, others: number, state: string): string;
  normal: string;
}

const PHRASES: Record<Language, Phrases> = {
  ja: {
    states: {
      delay: '遅延',
      suspended: '運転見合わせ',
      resumed: '運転再開',
      normal: '平常運転',
    },
    title: (line, others, state) =>
      `【${state}】${line}${others ? ` ほか${others}路線` : ''}`,
    normal: '現在は平常どおり運転しています。',
  },
  en: {
    states: {
      delay: 'Delay',
      suspended: 'Suspended',
      resumed: 'Resumed',
      normal: 'Back to normal',
    },
    title: (line, others, state) =>
      `${state}: ${line}${others ? ` and ${others} more` : ''}`,
    normal: 'Trains are running normally again.',
  },
};

export function compose(
  { at, incidentId, changes }: Alert,
  language: Language,
  { network, lines }: Directory,
): Draft {
  const phrases = PHRASES[language];
  const [first] = changes;
  const { lineId, state } = first;
  const line = network.findLine(lineId);
  const name =
    line === undefined ? lineId : textIn(language, lines[line], 'name');
  return {
    incidentId,
    lineId,
    lineIds: changes.map(change => change.lineId),
    state,
    title: phrases.title(name, changes.length - 1, phrases.states[state]),
    message:
      state === 'normal' ? phrases.normal : textIn(language, first, 'message'),
    sentAt: formatInstant(at, network.timeZone),
  };
}
