import { EMPTY_LOG_FILTER } from '../domain/entries/logEntry';
import { createResettableStore } from './createResettableStore';

export const useLogFilterStore = createResettableStore(EMPTY_LOG_FILTER);
