import { isOptionInUse } from '../db/queries/optionQueries';
import { selectRecords, selectRequiredRecord } from '../db/queries/recordQueries';
import type { DatabaseHandle } from '../db/Repository';
import { patchRecord, setRecordDeleted, writeRecord } from '../db/writeRecord';
import { UserError } from '../domain/errors';
import type { CustomOption, OptionScope } from '../domain/options/customOption';
import { listPresetLabels } from '../domain/options/presets';
import { isSameLabel } from '../domain/text';
import type { Services } from './Services';

function selectScopeOptions(handle: DatabaseHandle, { list, parentKey }: OptionScope): Promise<CustomOption[]> {
  return selectRecords(handle, 'customOption', { where: { list, parentKey } });
}

function assertUniqueLabel(scope: OptionScope, otherOptions: CustomOption[], label: string): void {
  const labels = [...listPresetLabels(scope), ...otherOptions.map((option) => option.label)];
  const duplicate = labels.find((existingLabel) => isSameLabel(existingLabel, label));
  if (duplicate === undefined) return;
  throw new UserError(`label is not unique in list ${scope.list}`, {
    userMessage: `“${duplicate}” is already in this list.`,
    fieldName: 'label',
  });
}

export function listCustomOptions({ repository }: Services): Promise<CustomOption[]> {
  return repository.runQuery((handle) => selectRecords(handle, 'customOption'));
}

/** Creates an option, or shows the hidden option that has the same label again. */
export function addCustomOption(services: Services, scope: OptionScope, label: string): Promise<CustomOption> {
  return services.repository.runTransaction(async (transaction) => {
    const options = await selectScopeOptions(transaction, scope);
    const hiddenOption = options.find((option) => option.hidden && isSameLabel(option.label, label));
    if (hiddenOption) return patchRecord(transaction, 'customOption', hiddenOption.id, { hidden: false });
    assertUniqueLabel(scope, options, label);
    const id = services.cryptoProvider.generateUuid();
    return writeRecord(transaction, 'customOption', { id, fields: { ...scope, label, hidden: false } });
  });
}

/** Records store labels, not option ids, so existing records keep the previous label. */
export function renameCustomOption({ repository }: Services, id: string, label: string): Promise<CustomOption> {
  return repository.runTransaction(async (transaction) => {
    const option = await selectRequiredRecord(transaction, 'customOption', id);
    const otherOptions = (await selectScopeOptions(transaction, option)).filter((other) => other.id !== id);
    assertUniqueLabel(option, otherOptions, label);
    return patchRecord(transaction, 'customOption', id, { label });
  });
}

export function setCustomOptionHidden({ repository }: Services, id: string, hidden: boolean): Promise<CustomOption> {
  return repository.runTransaction((transaction) => patchRecord(transaction, 'customOption', id, { hidden }));
}

/** Deletes the option, or only hides it when a record uses its label. */
export function deleteCustomOption({ repository }: Services, id: string): Promise<'deleted' | 'hidden'> {
  return repository.runTransaction(async (transaction) => {
    if (await isOptionInUse(transaction, await selectRequiredRecord(transaction, 'customOption', id))) {
      await patchRecord(transaction, 'customOption', id, { hidden: true });
      return 'hidden';
    }
    await setRecordDeleted(transaction, 'customOption', id, true);
    return 'deleted';
  });
}
