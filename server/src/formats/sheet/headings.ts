/** One spelling for stationId, Station ID and ｓｔａｔｉｏｎ＿ｉｄ. */
export const foldHeading = (heading: string): string =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_-]/g, '');

function editDistance(a: string, b: string): number {
  let previous = Array.from({ length: b.length + 1 }, (_, j) => j);
  for (let i = 1; i <= a.length; i++) {
    const row = [i];
    for (let j = 1; j <= b.length; j++) {
      const swap = previous[j - 1] + Number(a[i - 1] !== b[j - 1]);
      row.push(Math.min(swap, previous[j] + 1, row[j - 1] + 1));
    }
    previous = row;
  }
  return previous[b.length];
}

const MAX_SLIPS = 2;

/** The name that a misspelt heading most likely means. */
export function closestName(
  heading: string,
  names: readonly string[],
): string | undefined {
  const folded = foldHeading(heading);
  return names
    .filter(name => Math.abs(name.length - folded.length) <= MAX_SLIPS)
    .map(name => ({ name, slips: editDistance(folded, foldHeading(name)) }))
    .filter(({ name, slips }) => slips <= Math.min(MAX_SLIPS, name.length / 2))
    .sort((a, b) => a.slips - b.slips)
    .at(0)?.name;
}
