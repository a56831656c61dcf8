import type { Translation } from '../../../shared/i18n';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '運行情報',
  areas: 'エリア',
  disrupted: '情報あり',
  kinds: '鉄道の種類',
  allKinds: 'すべて',
  search: '路線名・会社名',
  myLines: 'マイ路線',
  'operator.disrupted': '{{total}}路線中{{count}}路線に情報あり',
  'operator.normal': '全線平常',
  'operator.unknown': '未確認',
  'row.upstream': '直通先で遅れ・見合わせ',
  'row.planned': '今後の予定あり',
  outdated: '最終確認 {{time}}',
  noLines: '路線がありません',
  'noLines.hint': '時刻表が公開されると、ここに表示されます。',
  noMatch: '「{{query}}」に一致する路線はありません',
  'noMatch.clear': 'すべての路線を表示',

  board: '運行情報ディスプレイ',
  'board.hint': '路線図と振替輸送',
  'board.nothing': '現在、表示中の情報はありません',
  'board.calm':
    '大きな運行の乱れがあるときに路線図を表示します。各路線の状況は一覧でご確認ください。',
  'board.toList': '路線一覧を見る',
  'board.published': '{{time}} 発表',
  'board.image': '運行に支障のある路線の図',

  line: '路線の運行情報',
  'line.unknown': 'この路線の運行情報はありません',
  'line.unknown.hint': 'お知らせがないか、現在の時刻表にない路線です。',
  cause: '原因',
  resumption: '運転再開見込み',
  'resumption.about': '{{time}}頃',
  'resumption.unknown': '未定',
  throughService: '直通運転',
  'throughService.stopped': '中止',
  alsoOn: '影響のある他の路線',
  'section.label': '影響区間：{{from}}から{{to}}まで',
  stationsBetween: '{{count}}駅',
  upstream: '直通運転している路線',
  'upstream.hint':
    '直通列車の遅れや運休により、この路線にも影響が出る場合があります。',
  otherIncidents: 'この路線のその他の情報',
  updates: 'これまでの経過',
  planned: '今後の予定',
  altTransfer: '振替輸送',
  'altTransfer.hint':
    '影響区間の定期券・きっぷをお持ちの方がご利用いただけます。ICカードのチャージ残高でのご乗車は対象外となり、通常の運賃がかかります。',
  positions: '列車位置',
};
