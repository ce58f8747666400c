import type { ReactElement } from 'react';

import { CommonActions, useNavigation } from '@react-navigation/native';

import { useProfile } from '../../context/ProfileContext';
import { useDraftStore } from '../../stores/draftStore';
import { ListRow } from '../ListRow';

/** One row per unsaved form, which reopens it. */
export function DraftRows(): ReactElement[] {
  const navigation = useNavigation();
  const { formatter, today } = useProfile();
  return useDraftStore((state) => state.drafts).map(({ key, title, route, updatedAt }) => (
    <ListRow
      key={key}
      icon="create"
      tone="caution"
      title={title}
      subtitle={formatter.formatListInstant(updatedAt, today)}
      pill={{ label: 'Draft', tone: 'caution' }}
      onPress={() => navigation.dispatch(CommonActions.navigate(route.name, route.params))}
    />
  ));
}
