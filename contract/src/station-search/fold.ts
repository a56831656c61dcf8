/** One spelling for every way of writing a name, so that 市ｹ谷 and 市ヶ谷駅 compare equal. */
export function foldName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ヶヵ]/g, 'ケ')
    .replace(/[\s-]/g, '')
    .replace(/(?<=.)駅$/, '');
}
