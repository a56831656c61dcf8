import {
  calendarDay,
  COMMON_CAUSES,
  DAY,
  formatClock,
  riderDay,
  textIn,
  type IncidentInput,
  type Instant,
  type Language,
  type Named,
} from '@ttr/contract';
import type { Section } from '../../diagram';
import { timeOf, type Ending } from '../report';
import type { Atlas } from '../section';
import { english } from './english';
import { japanese } from './japanese';
import type { Particulars, Phrasebook, Wording } from './phrasebook';

/** Words things in one language, as of one instant. */
export interface Speaker {
  phrases: Phrasebook;
  /** With its date, unless it falls on the rider's present day. */
  time(instant: Instant): string;
  cause(facts: IncidentInput): string | undefined;
  incident(facts: IncidentInput, section: Section | undefined): Wording;
  ending(ending: Ending): Wording;
}

export interface BilingualWording extends Wording {
  messageEn: string;
  summaryEn: string;
}

const JAPANESE_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;

function causeIn(language: Language, { cause, causeEn }: IncidentInput) {
  const typed = cause ?? causeEn;
  if (language === 'en' && causeEn) return causeEn;
  if (language === 'ja' && cause) return cause;
  const common = COMMON_CAUSES.find(
    ({ name, nameEn }) =>
      name === typed || nameEn.toLowerCase() === typed?.toLowerCase(),
  );
  return common ? textIn(language, common, 'name') : typed;
}

/** A delay or suspension is better generated than left in the other language; a notice is not. */
function typedIn(
  language: Language,
  { state, message, messageEn }: IncidentInput,
) {
  if (language === 'ja')
    return message ?? (state === 'info' ? messageEn : undefined);
  const serves = state === 'info' || !JAPANESE_SCRIPT.test(message ?? '');
  return messageEn ?? (serves ? message : undefined);
}

/** When trains should run again, unless that time has passed. */
export function resumptionOf(
  facts: IncidentInput,
  now: Instant,
): Instant | undefined {
  if (facts.state !== 'suspended') return undefined;
  return [facts.expectedResumeAt, facts.endsAt]
    .map(iso => timeOf(iso, -Infinity))
    .find(instant => instant > now);
}

function speakerOf(language: Language, atlas: Atlas, now: Instant): Speaker {
  const phrases = language === 'en' ? english : japanese;
  const { stations, network } = atlas.directory;
  const zone = network.timeZone;
  const nameOf = (named: Named) => textIn(language, named, 'name');

  function time(instant: Instant) {
    const clock = formatClock(instant, zone);
    if (riderDay(instant, zone) === riderDay(now, zone)) return clock;
    const date = new Date(calendarDay(instant, zone) * DAY);
    return phrases.dated(date.getUTCMonth() + 1, date.getUTCDate(), clock);
  }

  function particulars(facts: IncidentInput, section?: Section): Particulars {
    const planned = timeOf(facts.startsAt, now) > now;
    const resumption = planned ? undefined : resumptionOf(facts, now);
    return {
      state: facts.state,
      planned,
      cause: causeIn(language, facts),
      section: section?.ends && {
        from: nameOf(stations[section.ends.from]),
        to: nameOf(stations[section.ends.to]),
      },
      direction:
        section?.direction &&
        nameOf(atlas.diagrams.directionNames(section.line)[section.direction]),
      delayMin: facts.state === 'delay' ? facts.delayMin : undefined,
      startsAt: facts.startsAt && time(Date.parse(facts.startsAt)),
      endsAt: facts.endsAt && time(Date.parse(facts.endsAt)),
      resumesAt: resumption === undefined ? undefined : time(resumption),
      throughServiceStopped: facts.throughServiceStopped ?? false,
      altTransfer: Boolean(facts.altTransferLineIds?.length),
    };
  }

  return {
    phrases,
    time,
    cause: facts => causeIn(language, facts),
    incident(facts, section) {
      const fields = particulars(facts, section);
      const message = typedIn(language, facts) ?? phrases.message(fields);
      const brief = facts.state === 'info' ? '' : phrases.summary(fields);
      return { message, summary: brief || message.split('\n')[0] };
    },
    ending: ({ revision: { facts }, at }) =>
      facts.state === 'suspended'
        ? phrases.resumed(time(at), causeIn(language, facts))
        : phrases.backToNormal(time(at)),
  };
}

export interface Speakers extends Record<Language, Speaker> {
  both(say: (speaker: Speaker) => Wording): BilingualWording;
}

export function speakersAt(atlas: Atlas, now: Instant): Speakers {
  const ja = speakerOf('ja', atlas, now);
  const en = speakerOf('en', atlas, now);
  return {
    ja,
    en,
    both(say) {
      const { message, summary } = say(en);
      return { ...say(ja), messageEn: message, summaryEn: summary };
    },
  };
}
