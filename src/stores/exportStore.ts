import { DEFAULT_REPORT_OPTIONS } from '../domain/reports/reportOptions';
import { createResettableStore } from './createResettableStore';

export const useExportStore = createResettableStore(DEFAULT_REPORT_OPTIONS);

export function setListMembership(listName: 'excludedIds' | 'keptNameKeys', value: string, isMember: boolean): void {
  const otherValues = useExportStore.getState()[listName].filter((other) => other !== value);
  useExportStore.setState({ [listName]: isMember ? [...otherValues, value] : otherValues });
}
