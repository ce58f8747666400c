import { openRepository } from '../../src/db/openRepository';
import { createTestAdapters } from './createTestAdapters';

/** The app's real queries over in-memory SQLite. */
export function createInMemoryRepository(adapters: Parameters<typeof openRepository>[0] = createTestAdapters()) {
  return openRepository(adapters);
}
