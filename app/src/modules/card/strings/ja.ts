import type { Translation } from '../../../shared/i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'ICカード残高',
  prompt: 'カードを端末の上部にかざしてください。',
  cards: 'Suica・PASMOなど、全国相互利用の交通系ICカードに対応しています。',
  unavailable: 'この端末ではカードを読み取れません',
  unavailableHint: 'NFC対応の端末では、設定でNFCをオンにしてください。',
  interrupted: 'カードを動かさずに、もう一度お試しください',
  notTransit: '交通系ICカードではありません',
  read: 'カードを読み取る',
  balance: '残高',
  readAt: '{{time}} 読み取り · この端末にのみ保存',
  history: '利用履歴',
  balanceAfter: '残高 {{amount}}',
  unknownAmount: '金額不明',
  'kind.train': '鉄道',
  'kind.bus': 'バス',
  'kind.shinkansen': '新幹線',
  'kind.topUp': 'チャージ',
  'kind.autoTopUp': 'オートチャージ',
  'kind.ticket': 'きっぷ購入',
  'kind.adjustment': '精算',
  'kind.issue': '新規発行',
  'kind.purchase': '物販',
  'kind.other': 'その他',
};
