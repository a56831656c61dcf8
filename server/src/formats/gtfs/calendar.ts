import { NONE, type Service } from './feed';
import { IdList } from './id-list';
import type { TableReader } from './table-reader';

const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

const [ADDED, REMOVED] = [1, 2];

export async function readServices(
  reader: TableReader,
): Promise<IdList<Service>> {
  const services = new IdList<Service>(
    'a usable row of calendar.txt or calendar_dates.txt',
  );
  const add = (id: string, weekdays = 0, firstDay = 0, lastDay = 0) =>
    services.add({ id, weekdays, firstDay, lastDay, added: [], removed: [] });

  const weekly = ['service_id', ...WEEKDAYS, 'start_date', 'end_date'];
  await reader.read('calendar', { columns: weekly, essential: true }, row => {
    const weekdays = WEEKDAYS.reduce(
      (bits, day, i) => bits | (row.code(day, 1, 0) << i),
      0,
    );
    const [first, last] = [row.date('start_date'), row.date('end_date')];
    if (last < first) row.reject('end_date', 'on or after start_date');
    add(row.required('service_id'), weekdays, first, last);
  });

  const columns = ['service_id', 'date', 'exception_type'];
  await reader.read('calendar_dates', { columns, essential: true }, row => {
    const [id, day] = [row.required('service_id'), row.date('date')];
    const type = row.integer('exception_type');
    if (type !== ADDED && type !== REMOVED) {
      row.reject('exception_type', '1 or 2');
    }
    const known = services.find(id);
    const service = services.items[known === NONE ? add(id) : known];
    (type === ADDED ? service.added : service.removed).push(day);
  });
  return services;
}
