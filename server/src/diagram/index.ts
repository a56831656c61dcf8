export { openDiagrams, type Diagrams } from './diagrams';
export { diagramEndpoints } from './endpoints';
export type { Heading } from './headings';
export type { CourseWay } from './layouts';
export { earlierRuns, onwardRuns, type Onward } from './onward';
export type { Section } from './sections';
