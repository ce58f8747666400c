import { useEffect, useReducer } from 'react';

import { useServices } from '../context/ServicesContext';
import type { ChangeTopic } from '../services/Services';

/** Returns a counter that increases after each committed write to one of `topics`, and a function to increase it. */
export function useChangeCount(topics: readonly ChangeTopic[]): [number, () => void] {
  const { repository } = useServices();
  const [changeCount, incrementCount] = useReducer((count: number) => count + 1, 0);
  const topicList = topics.join(' ');

  useEffect(() => {
    const observedTopics = topicList.split(' ') as ChangeTopic[];
    return repository.subscribeToChanges((changedTopics) => {
      if (observedTopics.some((topic) => changedTopics.has(topic))) incrementCount();
    });
  }, [repository, topicList]);

  return [changeCount, incrementCount];
}
