import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createFamily } from '../../src/services/people';
import { createInMemoryRepository } from './createInMemoryRepository';
import { createTestAdapters } from './createTestAdapters';

/** Services over fakes, holding the parents Sam (me) and Jordan and the children Mia and Leo. */
export async function createTestServices<Overrides extends Partial<PlatformAdapters> = object>(overrides?: Overrides) {
  const adapters = { ...createTestAdapters(), ...(overrides as Overrides) };
  const services = { ...adapters, repository: await createInMemoryRepository(adapters) };
  await createFamily(services, { myName: 'Sam', coparentName: 'Jordan', children: [{ name: 'Mia' }, { name: 'Leo' }] });
  return services;
}
