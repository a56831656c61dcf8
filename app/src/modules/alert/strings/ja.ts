import type { Translation } from '../../../shared/i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '通知設定',
  channelName: '運行情報',
  master: 'プッシュ通知',
  'master.hint': 'マイ路線の遅延・運転見合わせ・運転再開をお知らせします',
  refused:
    '通知が許可されていません。端末の設定で許可してから、もう一度お試しください。',
  'refused.toast': '通知が許可されていないため、お知らせは届きません',
  'refused.browser': 'ブラウザのサイト設定で通知を許可してください',
  unsent:
    '設定をサーバーに送信できていません。接続でき次第、自動で送信します。',
  delivery:
    'アプリの起動中はすぐにお知らせします。アプリを閉じている間の確認は最短でも15分間隔で、さらに遅れる場合があります。iPhoneでは、アプリをスワイプして終了すると通知は届きません。',

  lines: '登録した路線',
  'lines.empty': '路線のページから登録できます',
  'lines.find': '路線を探す',
  unknownLine: '時刻表にない路線',

  quiet: 'おやすみ時間',
  'quiet.hint': '通知を止め、終了時に状況が変わっていれば1回お知らせします',
  'quiet.from': '開始',
  'quiet.to': '終了',
  'quiet.empty': '開始と終了には別の時刻を選んでください。',

  bell: 'この路線の通知',
  watching: 'マイ路線に{{count}}路線を登録しました',
  'watching.muted': 'マイ路線に登録しました。通知はオフになっています。',
  unwatched: 'マイ路線から削除しました',
  dismiss: '通知を閉じる',
};
