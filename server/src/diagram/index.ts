import type { Diagram, Direction, Named } from '@ttr/contract';
import type {
  CallIndex,
  LineIndex,
  Position,
  Run,
  StationIndex,
} from '@ttr/planner';
import type { Source } from '../core/source';
import type { Directory } from '../directory';
import type { Api } from '../http/api';

/** Part of a line; the whole line without `ends`. On a loop it runs from → to in direction `up`. */
export interface Section {
  line: LineIndex;
  ends?: { from: StationIndex; to: StationIndex };
  direction?: Direction;
}

/** What a train's front would say to a rider boarding at some call. */
export interface Heading {
  /** The last station, followed through onward trips; on a loop, the next major station. */
  destinationId: string;
  destination: Named;
  loopDirection?: Named;
}

export interface Diagrams {
  of(line: LineIndex): Diagram;
  /** Every hop that overlaps the section, non-stop ones too, each named by the call it leaves. */
  hopsOver(section: Section): CallIndex[];
  /** Other lines that run between the same stations over the section. */
  linesSharing(section: Section): LineIndex[];
  /** Published names, or else "for" the line's ends. */
  directionNames(line: LineIndex): Record<Direction, Named>;
  headingOf(run: Run, position: Position): Heading;
}

export function openDiagrams(_parts: {
  directory: Source<Directory>;
}): Source<Diagrams> {
  return {
    get current(): Diagrams {
      throw new Error('Diagrams are not built yet.');
    },
  };
}

export function diagramEndpoints(
  _api: Api,
  _parts: { directory: Source<Directory>; diagrams: Source<Diagrams> },
): void {}
