import { useEffect, useState } from 'react';

import { listDrafts } from '../services/drafts';
import { getProfile, type Profile } from '../services/profile';
import type { Services } from '../services/Services';
import { deleteStaleFiles, openServices } from '../services/startup';
import { resetStores } from '../stores/createResettableStore';
import { useDraftStore } from '../stores/draftStore';
import type { PlatformAdapters } from '../platform/PlatformAdapters';

/** `generation` increases when all data is replaced, and serves as the key that remounts the screens. */
type AppSession = { services: Services; profile: Profile; generation: number };

type SessionState = { status: 'opening' } | { status: 'failed'; error: unknown } | ({ status: 'open' } & AppSession);

/** Opens the database and keeps the profile current. A change of `attemptNumber` opens it again. */
export function useAppSession(adapters: PlatformAdapters, attemptNumber: number): SessionState {
  const [state, setState] = useState<SessionState>({ status: 'opening' });

  useEffect(() => {
    let isCurrent = true;
    let generation = 0;
    const reportFailure = (error: unknown): void => void (isCurrent && setState({ status: 'failed', error }));

    async function publishSession(services: Services, isReset: boolean): Promise<void> {
      if (isReset) {
        const drafts = await listDrafts(services);
        resetStores();
        useDraftStore.setState({ drafts });
        generation += 1;
      }
      const profile = await getProfile(services);
      if (isCurrent) setState({ status: 'open', services, profile, generation });
    }

    const servicesPromise = openServices(adapters);
    servicesPromise
      .then(async (services) => {
        services.repository.subscribeToChanges((topics) => {
          if (!topics.has('reset') && !topics.has('settings') && !topics.has('person')) return;
          publishSession(services, topics.has('reset')).catch(reportFailure);
        });
        await publishSession(services, true);
        // The delay lets the first screen's queries enter the database queue first.
        setTimeout(() => void (isCurrent && deleteStaleFiles(services)), 300);
      })
      .catch(reportFailure);

    return () => {
      isCurrent = false;
      servicesPromise.then(({ repository }) => repository.closeConnection()).catch(() => undefined);
    };
  }, [adapters, attemptNumber]);

  return state;
}
