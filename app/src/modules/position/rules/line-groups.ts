import { foldName, type Line, type Named, type Operator } from '@ttr/contract';

export interface LineGroup {
  operator: Operator;
  data: Line[];
}

export const hasPartnerApp = (line: Line): boolean =>
  Boolean(line.partnerAppUrl ?? line.appStoreUrl ?? line.playStoreUrl);

const KIND_ORDER: Operator['kind'][] = [
  'jr',
  'subway',
  'private',
  'municipal',
  'monorail',
  'other',
];

/** The lines whose trains can be followed, here or in a partner's app, by operator. */
export function groupLines(
  lines: readonly Line[],
  operators: readonly Operator[],
  query: string,
): LineGroup[] {
  const words = query.split(/\s+/).map(foldName).filter(Boolean);
  const namesOf = ({ name, nameEn = '' }: Named) => [name, nameEn];
  const matches = (line: Line, operator: Operator) => {
    const names = [...namesOf(line), ...namesOf(operator), line.code ?? ''].map(
      foldName,
    );
    return words.every(word => names.some(name => name.includes(word)));
  };
  const listed = lines.filter(
    line => line.positionsSupported || hasPartnerApp(line),
  );
  return operators
    .map(operator => ({
      operator,
      data: listed.filter(
        line => line.operatorId === operator.id && matches(line, operator),
      ),
    }))
    .filter(group => group.data.length > 0)
    .sort(
      (a, b) =>
        KIND_ORDER.indexOf(a.operator.kind) -
        KIND_ORDER.indexOf(b.operator.kind),
    );
}
