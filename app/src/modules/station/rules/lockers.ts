import { lockerStatusSchema, type LockerStatus } from '@ttr/contract';

const SIZES = lockerStatusSchema.shape.size.options;

/** The lockers that stand together in one place. */
export interface LockerBank {
  key: string;
  place: LockerStatus;
  sizes: LockerStatus[];
  /** Of its oldest count. */
  updatedAt: string;
}

const placeOf = ({ location, insideGates }: LockerStatus) =>
  `${location} ${String(insideGates)}`;

export function banksOf(lockers: readonly LockerStatus[]): LockerBank[] {
  const banks = new Map<string, LockerBank>();
  for (const locker of lockers) {
    const key = placeOf(locker);
    const bank = banks.get(key) ?? {
      key,
      place: locker,
      sizes: [],
      updatedAt: locker.updatedAt,
    };
    banks.set(key, bank);
    if (Date.parse(locker.updatedAt) < Date.parse(bank.updatedAt))
      bank.updatedAt = locker.updatedAt;
    bank.sizes.push(locker);
    bank.sizes.sort((a, b) => SIZES.indexOf(a.size) - SIZES.indexOf(b.size));
  }
  return [...banks.values()];
}
