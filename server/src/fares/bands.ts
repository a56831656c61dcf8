import type { Bands, Prices } from '@ttr/planner';

interface PriceRow {
  ic: number;
  paper?: number;
}

export const metresIn = (km: number): number => Math.round(km * 1000);

export const pricesOf = ({ ic, paper = ic }: PriceRow): Prices => ({
  ic,
  paper,
});

export const bandsOf = (
  rows: readonly (PriceRow & { upToKm: number })[],
): Bands =>
  rows
    .map(row => ({ ...pricesOf(row), upToMetres: metresIn(row.upToKm) }))
    .sort((a, b) => a.upToMetres - b.upToMetres);

/** So that a name typed in two sheets matches whatever its width, case and spacing. */
export const plainName = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
