import { joined, type Particulars, type Phrasebook } from './phrasebook';

const sectionText = ({ section }: Particulars) =>
  section && `${section.from}～${section.to}`;

function where(incident: Particulars) {
  const section = incident.section && `${sectionText(incident) ?? ''}駅間`;
  return joined([section, incident.direction], 'の');
}

function happening(incident: Particulars): string {
  const { state, planned, delayMin } = incident;
  const place = where(incident);
  if (state === 'suspended') {
    return `${place || '全線'}で運転を見合わせ${planned ? 'ます' : 'ています'}。`;
  }
  if (state === 'info')
    return `${place && `${place}で`}運行に関するお知らせがあります。`;
  return joined([
    place && `${place}で`,
    delayMin && `最大${delayMin}分程度の`,
    planned ? '遅れが見込まれます。' : '遅れが出ています。',
  ]);
}

export const japanese: Phrasebook = {
  dated: (month, day, clock) => `${month}月${day}日 ${clock}`,

  message(incident) {
    const { planned, cause, startsAt, endsAt, resumesAt } = incident;
    const doing = planned ? 'します。' : 'しています。';
    return joined([
      planned &&
        joined([`${startsAt ?? ''}から`, endsAt && `${endsAt}まで`, '、']),
      cause && `${cause}の${planned ? 'ため' : '影響で'}、`,
      happening(incident),
      resumesAt && `運転再開は${resumesAt}頃を見込んでいます。`,
      incident.throughServiceStopped && `直通運転を中止${doing}`,
      incident.altTransfer && `振替輸送を実施${doing}`,
    ]);
  },

  summary: incident =>
    joined(
      [
        sectionText(incident),
        incident.direction,
        incident.resumesAt
          ? `${incident.resumesAt}頃再開見込み`
          : incident.cause,
        incident.delayMin && `最大${incident.delayMin}分`,
      ],
      '・',
    ),

  resumed: (since, cause) => ({
    message: `${cause ? `${cause}の影響で` : ''}運転を見合わせていましたが、${since}頃に運転を再開しました。`,
    summary: `${since}頃に運転再開`,
  }),

  backToNormal: since => ({
    message: `遅れが出ていましたが、${since}頃から平常どおり運転しています。`,
    summary: `${since}頃から平常運転`,
  }),

  normal: minutes =>
    minutes
      ? {
          message: `現在、${minutes}分以上の遅れはありません。`,
          summary: `${minutes}分以上の遅れなし`,
        }
      : {
          message: '現在、事故や遅れに関する情報はありません。',
          summary: '遅れの情報なし',
        },

  offHours: ({ from, to }) => ({
    message: `運行情報の提供時間は${from}～${to}です。現在は提供時間外です。`,
    summary: `情報提供は${from}～${to}`,
  }),

  silent: lastHeard => ({
    message: `${lastHeard}以降、運行情報が届いていません。駅の案内をご確認ください。`,
    summary: `最終受信 ${lastHeard}`,
  }),
};
