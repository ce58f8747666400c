import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, FormCard, Row } from '../../components';
import { defineStyles } from '../../context/AppThemeContext';
import { useServices } from '../../context/ServicesContext';
import { groupBase32 } from '../../domain/base32';
import { deleteRecoveryKeyPdf, shareRecoveryKeyPdf } from '../../services/backup/recoveryKeyPdf';
import { RADIUS, SPACING } from '../../theme';

type RecoveryKeyCardProps = { heading: { overline: string; title: string }; recoveryKey: string };

export function RecoveryKeyCard({ heading, recoveryKey }: RecoveryKeyCardProps): ReactElement {
  const styles = useStyles();
  const services = useServices();
  useEffect(() => () => void deleteRecoveryKeyPdf(services).catch(() => undefined), [services]);

  return (
    <FormCard heading={heading}>
      <Row role="group" aria-label="Recovery key" gap="sm" wrap>
        {groupBase32(recoveryKey)
          .split('-')
          .map((group, index) => (
            // The label makes a screen reader spell the group instead of pronouncing it.
            <View
              key={index}
              accessible
              role="img"
              aria-label={`Group ${index + 1}: ${[...group].join(' ')}`}
              style={styles.group}
            >
              <AppText variant="sheetTitle" style={styles.groupText}>
                {group}
              </AppText>
            </View>
          ))}
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        Read across each row, from the top. Capitals and spaces don’t matter.
      </AppText>
      <Button
        variant="secondary"
        icon="print-outline"
        label="Print"
        onPress={() => shareRecoveryKeyPdf(services, recoveryKey)}
      />
    </FormCard>
  );
}

const useStyles = defineStyles((theme) => ({
  group: {
    flexGrow: 1,
    minWidth: '45%',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: theme.page,
  },
  groupText: { letterSpacing: 2 },
}));
