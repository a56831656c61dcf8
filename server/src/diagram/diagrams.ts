import type { Direction, LineDiagram, Named } from '@ttr/contract';
import type {
  CallIndex,
  CourseIndex,
  LineIndex,
  Position,
  Run,
} from '@ttr/planner';
import { memoise } from '../core/memoise';
import { derive, type Source } from '../core/source';
import type { Directory } from '../directory';
import { nameDirections } from './direction-names';
import { headingsOf, type Heading } from './headings';
import { layoutsOf, type CourseWay, type Layouts } from './layouts';
import { sectionsOf, type Section } from './sections';

export interface Diagrams {
  of(line: LineIndex): LineDiagram;
  wayOf(course: CourseIndex): CourseWay;
  /** Every hop that overlaps the section, non-stop ones too, each named by the call it leaves. */
  hopsOver(section: Section): CallIndex[];
  /** Other lines that run between the same stations over the section. */
  linesSharing(section: Section): LineIndex[];
  /** Published names, or else "for" the line's ends. */
  directionNames(line: LineIndex): Record<Direction, Named>;
  headingOf(run: Run, position: Position): Heading;
}

function drawDiagrams(directory: Directory, layouts: Layouts): Diagrams {
  const of = memoise((line: LineIndex): LineDiagram => {
    const { loop, rows, tracks } = layouts.ofLine(line);
    return {
      lineId: directory.lines[line].id,
      loop,
      rows: rows.map(({ station, branch }) => {
        const { id, name, nameEn } = directory.stations[station];
        return { stationId: id, name, nameEn, branch };
      }),
      tracks,
      directionNames: nameDirections(directory, layouts, line),
    };
  });
  const directionNames = (line: LineIndex) => of(line).directionNames;
  return {
    of,
    directionNames,
    wayOf: layouts.wayOf,
    headingOf: headingsOf(directory, layouts, directionNames),
    ...sectionsOf(directory.network, layouts, of),
  };
}

export function openDiagrams({
  directory,
}: {
  directory: Source<Directory>;
}): Source<Diagrams> {
  // Layouts follow imports alone; names follow the editor's records too.
  const schedule = derive([directory], ({ network }) => network.schedule);
  return derive([directory, derive([schedule], layoutsOf)], drawDiagrams);
}
