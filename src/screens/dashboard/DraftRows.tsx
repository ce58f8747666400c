import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';

import { Card, IconButton, PlainRow } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import type { Draft } from '../../domain/drafts';
import { joinDetails } from '../../domain/text';
import { confirmDraftDiscard, storeDraft, useDraftStore } from '../../stores/draftStore';
import { SPACING } from '../../theme';

const NO_DRAFTS: Draft[] = [];

/** One row per unsaved form, which reopens it. Discard also works when the form's record has been deleted. */
export function DraftRows(): ReactElement[] {
  const navigation = useNavigation();
  const services = useServices();
  const { formatter, today } = useProfile();
  const isFocused = useIsFocused();
  // Beneath an open form the selection is constant, so typing does not re-render these rows.
  const drafts = useDraftStore((state) => (isFocused ? state.drafts : NO_DRAFTS));

  async function discardDraft(key: string): Promise<void> {
    if (await confirmDraftDiscard()) await storeDraft(services, key, null);
  }

  return drafts.map(({ key, title, route, updatedAt }) => (
    <Card key={key} radius="row" style={styles.card}>
      <PlainRow
        icon="create"
        tone="caution"
        title={title}
        subtitle={joinDetails('Draft', formatter.formatListInstant(updatedAt, today))}
        trailing={false}
        onPress={() => navigation.dispatch(CommonActions.navigate(route.name, route.params))}
        style={styles.row}
      />
      <IconButton
        label={`Discard draft: ${title}`}
        icon="trash-outline"
        color="onSurfaceVariant"
        onPress={() => discardDraft(key)}
      />
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.xs },
  row: { flex: 1, paddingRight: 0 },
});
