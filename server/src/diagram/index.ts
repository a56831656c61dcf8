export { openDiagrams, type Diagrams } from './diagrams';
export { diagramEndpoints } from './endpoints';
export type { Heading } from './headings';

export { earlierRuns, onwardRuns, type Onward } from './onward';
export type { Section } from './sections';
