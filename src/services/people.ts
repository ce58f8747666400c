import { selectRecords, selectRequiredRecord } from '../db/queries/recordQueries';
import { upsertSettings } from '../db/queries/settingsQueries';
import type { DatabaseHandle } from '../db/Repository';
import { setRecordDeleted, writeRecord, type RecordWrite } from '../db/writeRecord';
import { UserError } from '../domain/errors';
import { DUPLICATE_NAME_MESSAGE, type Family } from '../domain/family';
import { isCurrencyCode } from '../domain/money/currency';
import type { Person } from '../domain/people';
import { isSameLabel } from '../domain/text';
import type { Services } from './Services';

/**
 * Stores the first-run names and the device's currency. Does nothing when people already exist.
 * `myId` is the id of the user's own Person record, whose creation removes the form's draft.
 */
export function createFamily(
  { repository, cryptoProvider, deviceLocale }: Services,
  family: Family,
  myId = cryptoProvider.generateUuid(),
): Promise<void> {
  const members: [Person['role'], string | null][] = [
    ['me', family.myName],
    ['coparent', family.coparentName],
    ...family.children.map(({ name }): ['child', string | null] => ['child', name]),
  ];
  const { currency } = deviceLocale.getPreferences();
  return repository.runTransaction(async (transaction) => {
    if ((await selectRecords(transaction, 'person', { limit: 1 })).length > 0) return;
    for (const [role, name] of members) {
      if (name === null) continue;
      await writeRecord(transaction, 'person', {
        id: role === 'me' ? myId : cryptoProvider.generateUuid(),
        fields: { name, role, birthYear: null },
      });
    }
    if (currency && isCurrencyCode(currency)) await upsertSettings(transaction, { currency });
  });
}

async function assertUniqueName(handle: DatabaseHandle, { id, name }: Pick<Person, 'id' | 'name'>): Promise<void> {
  const people = await selectRecords(handle, 'person');
  const duplicate = people.find((other) => other.id !== id && isSameLabel(other.name, name));
  if (!duplicate) return;
  throw new UserError(`name equals that of person ${duplicate.id}`, {
    userMessage: DUPLICATE_NAME_MESSAGE,
    fieldName: 'name',
  });
}

export function savePerson({ repository }: Services, write: RecordWrite<'person'>): Promise<Person> {
  return repository.runTransaction(async (transaction) => {
    await assertUniqueName(transaction, { id: write.id, name: write.fields.name });
    return writeRecord(transaction, 'person', write);
  });
}

export function removeChild({ repository }: Services, childId: string): Promise<void> {
  return repository.runTransaction(async (transaction) => {
    const children = await selectRecords(transaction, 'person', { where: { role: 'child' } });
    if (children.every(({ id }) => id === childId)) {
      throw new UserError(`childId (${childId}) is the only child`, {
        userMessage: 'Keep at least one child. Add another first.',
      });
    }
    await setRecordDeleted(transaction, 'person', childId, true);
  });
}

/** Reverses `removeChild`. Throws when another person has taken the name meanwhile. */
export function undeleteChild({ repository }: Services, childId: string): Promise<void> {
  return repository.runTransaction(async (transaction) => {
    await assertUniqueName(transaction, await selectRequiredRecord(transaction, 'person', childId));
    await setRecordDeleted(transaction, 'person', childId, false);
  });
}
