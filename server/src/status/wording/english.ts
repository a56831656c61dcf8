import { joined, type Particulars, type Phrasebook } from './phrasebook';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function happening({
  state,
  planned,
  delayMin,
  section,
  direction,
}: Particulars) {
  if (state === 'info') return 'There is a service notice';
  if (state === 'suspended') {
    const whole = !section && !direction && 'on the whole line';
    return joined(
      [`Service ${planned ? 'will be' : 'is'} suspended`, whole],
      ' ',
    );
  }
  return joined(
    [
      planned ? 'Trains may be delayed' : 'Trains are delayed',
      delayMin && `by up to ${delayMin} min`,
    ],
    ' ',
  );
}

const causeSentence = (cause?: string) =>
  cause && `Cause: ${cause.replace(/\.$/, '')}.`;

export const english: Phrasebook = {
  dated: (month, day, clock) => `${day} ${MONTHS[month - 1]} ${clock}`,

  message(incident) {
    const { planned, section, direction, startsAt, endsAt } = incident;
    const opening = [
      happening(incident),
      section && `between ${section.from} and ${section.to}`,
      direction && `(${direction})`,
      planned && `from ${startsAt ?? ''}`,
      planned && endsAt && `until ${endsAt}`,
    ];
    const be = planned ? 'will be' : 'is';
    return joined(
      [
        `${joined(opening, ' ')}.`,
        causeSentence(incident.cause),
        incident.resumesAt &&
          `Trains are expected to run again at about ${incident.resumesAt}.`,
        incident.throughServiceStopped && `Through service ${be} stopped.`,
        incident.altTransfer && `Alternative transfer ${be} available.`,
      ],
      ' ',
    );
  },

  summary: ({ section, direction, resumesAt, cause, delayMin }) =>
    joined(
      [
        section && `${section.from} – ${section.to}`,
        direction,
        resumesAt ? `back about ${resumesAt}` : cause,
        delayMin && `up to ${delayMin} min`,
      ],
      ' · ',
    ).replace(/^./, first => first.toUpperCase()),

  resumed: (since, cause) => ({
    message: joined(
      [
        `Service was suspended, and resumed at about ${since}.`,
        causeSentence(cause),
      ],
      ' ',
    ),
    summary: `Running again since ${since}`,
  }),

  backToNormal: since => ({
    message: `The delay is over. Trains have been back to normal since about ${since}.`,
    summary: `Back to normal since ${since}`,
  }),

  normal: minutes =>
    minutes
      ? {
          message: `There is no delay of ${minutes} minutes or more.`,
          summary: `No delay of ${minutes} min or more`,
        }
      : {
          message: 'No delay or disruption has been reported.',
          summary: 'No delay reported',
        },

  offHours: ({ from, to }) => ({
    message: `This operator reports only from ${from} to ${to}.`,
    summary: `Reports from ${from} to ${to}`,
  }),

  silent: lastHeard => ({
    message: `Nothing has been heard from this operator since ${lastHeard}. Check the notices at the station.`,
    summary: `Last heard from at ${lastHeard}`,
  }),
};
