import type { Translation } from '../../../shared/i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'その他',
  cardBalance: 'ICカード残高',
  notifications: '通知設定',
  feedback: 'ご意見・ご要望',
  'content.link': '関連サービス',
  'content.recommendation': 'おすすめ',
  'content.ebook': '無料の電子書籍',
  'content.news': '地域のニュース',
  linkFailed: 'リンクを開けませんでした',
  about: 'このアプリについて',
  language: '言語',
  'language.phone': '端末の設定に合わせる',
  version: 'バージョン',
  licences: 'ライセンス',

  category: '種類',
  'category.route': '経路検索',
  'category.status': '運行情報',
  'category.position': '列車位置',
  'category.station': '駅情報',
  'category.other': 'その他',
  message: '内容',
  placeholder: 'お気づきの点をお聞かせください',
  length: '{{length}} / {{max}}',
  badLength: '{{min}}〜{{max}}文字で入力してください',
  attachVersion: 'アプリのバージョンを添付',
  anonymous:
    '匿名で送信されるため、個別の返信はできません。個人情報は入力しないでください。',
  send: '送信',
  thanks: 'ありがとうございました',
  sent: 'ご意見を送信しました。',
  queued: 'ご意見を保存しました。通信が回復すると自動で送信します。',
  waiting: '送信待ち',
  refused: '送信できません',
  refusedHint: '受け付けられませんでした。タップすると編集できます。',
  refusedToast:
    'ご意見を送信できませんでした。「ご意見・ご要望」に保存してあります。',
  unsent: '未送信のご意見',
};
