import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';

import { AppText, Card, ENTRY_APPEARANCE, IconTile, listChoices, Row } from '../../components';
import { SPACING } from '../../theme';

const ENTRY_ACTIONS = listChoices({ incident: 'Incident', exchange: 'Exchange', communication: 'Message' });

export function QuickActions(): ReactElement {
  const { navigate } = useNavigation();
  const actions = [
    ...ENTRY_ACTIONS.map(({ value, label }) => ({
      ...ENTRY_APPEARANCE[value],
      label,
      onPress: () => navigate('EntryForm', { entryType: value }),
    })),
    { icon: 'receipt', tone: 'positive', label: 'Expense', onPress: () => navigate('ExpenseForm') } as const,
  ];
  return (
    <Row role="group" aria-label="Quick actions" wrap gap="sm">
      {actions.map(({ icon, tone, label, onPress }) => (
        <Card key={label} radius="panel" gap="sm" onPress={onPress} style={styles.tile}>
          <IconTile icon={icon} tone={tone} radius="full" />
          <AppText variant="small">{label}</AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '22%', alignItems: 'center', paddingHorizontal: 2, paddingVertical: SPACING.md },
});
