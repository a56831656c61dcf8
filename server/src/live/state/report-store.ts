import { takingTurns } from '../../core/in-turn';
import type { Source } from '../../core/source';
import type { Database } from '../../storage/database';
import { reportKey, type Report } from './report';
import { reportRepository } from './report.repository';

export type Reports = ReadonlyMap<string, Report>;

export interface ReportStore extends Source<Reports> {
  /** Stores what `work` changes, and only then lets it be seen. */
  update<Result extends { changed: Reports }>(
    work: (known: Reports) => Result,
  ): Promise<Result>;
  removeWhere(goes: (report: Report) => boolean): Promise<void>;
}

export async function openReportStore(db: Database): Promise<ReportStore> {
  const repository = reportRepository(db);
  const inTurn = takingTurns();
  const stored = await repository.all();
  let current: Reports = new Map(
    stored.map(report => [reportKey(report), report]),
  );

  return {
    get current() {
      return current;
    },
    update: work =>
      inTurn(async () => {
        const result = work(current);
        if (result.changed.size > 0) {
          await repository.save([...result.changed.values()]);
          current = new Map([...current, ...result.changed]);
        }
        return result;
      }),
    removeWhere: goes =>
      inTurn(async () => {
        const keys = [...current.values()].filter(goes).map(reportKey);
        if (keys.length === 0) return;
        await repository.remove(keys);
        const kept = new Map(current);
        for (const key of keys) kept.delete(key);
        current = kept;
      }),
  };
}
