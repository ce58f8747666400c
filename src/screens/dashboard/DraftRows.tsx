import type { ReactElement } from 'react';

import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import type { Draft } from '../../domain/drafts';
import { useDraftStore } from '../../stores/draftStore';

const NO_DRAFTS: Draft[] = [];

/** One row per unsaved form, which reopens it. */
export function DraftRows(): ReactElement[] {
  const navigation = useNavigation();
  const { formatter, today } = useProfile();
  const isFocused = useIsFocused();
  // Beneath an open form the selection is constant, so typing does not re-render these rows.
  const drafts = useDraftStore((state) => (isFocused ? state.drafts : NO_DRAFTS));
  return drafts.map(({ key, title, route, updatedAt }) => (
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
