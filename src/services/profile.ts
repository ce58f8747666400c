import { selectRecords } from '../db/queries/recordQueries';
import { selectSettings, upsertSettings } from '../db/queries/settingsQueries';
import { collectNames, type Person } from '../domain/people';
import type { Names } from '../domain/recordDefinition';
import type { Settings } from '../domain/settings';
import type { Services } from './Services';

/** `people` excludes removed children; `names` includes them. */
export type Profile = { settings: Settings; people: Person[]; names: Names };

export function getProfile({ repository }: Services): Promise<Profile> {
  return repository.runQuery(async (handle) => {
    const people = await selectRecords(handle, 'person', { includeDeleted: true });
    return {
      settings: await selectSettings(handle),
      people: people.filter((person) => person.deletedAt === null),
      names: collectNames(people),
    };
  });
}

export function updateSettings({ repository }: Services, changes: Partial<Settings>): Promise<void> {
  return repository.runTransaction((transaction) => upsertSettings(transaction, changes));
}
