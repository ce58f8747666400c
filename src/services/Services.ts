import type { Repository } from '../db/Repository';
import type { PlatformAdapters } from '../platform/PlatformAdapters';

export type { ChangeTopic } from '../db/Repository';

/** The first argument of every service function. */
export type Services = PlatformAdapters & { repository: Repository };
