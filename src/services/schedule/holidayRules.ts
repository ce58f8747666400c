import { writeRecord } from '../../db/writeRecord';
import type { HolidayWrite } from '../../domain/schedule/hiddenHolidays';
import type { Services } from '../Services';

/** Saves all of `writes` or none, so an alternating holiday never has only one of its two rules. */
export function saveHolidayRules({ repository }: Services, writes: HolidayWrite[]): Promise<void> {
  return repository.runTransaction(async (transaction) => {
    for (const write of writes) await writeRecord(transaction, 'holidayRule', write);
  });
}
