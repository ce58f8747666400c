import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Button, FormCard, Row } from '../../components';
import { defineStyles } from '../../context/AppThemeContext';
import { groupBase32 } from '../../domain/base32';
import { RADIUS, SPACING } from '../../theme';

type RecoveryKeyCardProps = {
  heading: { overline: string; title: string };
  recoveryKey: string;
  onPrint(recoveryKey: string): unknown;
};

export function RecoveryKeyCard({ heading, recoveryKey, onPrint }: RecoveryKeyCardProps): ReactElement {
  const styles = useStyles();
  return (
    <FormCard heading={heading}>
      <Row role="group" aria-label="Recovery key" wrap style={styles.grid}>
        {groupBase32(recoveryKey)
          .split('-')
          .map((group, index) => (
            // The label makes a screen reader spell the group instead of pronouncing it.
            <View
              key={index}
              accessible
              role="img"
              aria-label={`Group ${index + 1}: ${[...group].join(' ')}`}
              style={styles.cell}
            >
              <AppText variant="sheetTitle" align="center" style={styles.group}>
                {group}
              </AppText>
            </View>
          ))}
      </Row>
      <AppText variant="caption" color="onSurfaceVariant">
        Read across each row, from the top. Capitals and spaces don’t matter.
      </AppText>
      <Button variant="secondary" icon="print-outline" label="Print" onPress={() => onPrint(recoveryKey)} />
    </FormCard>
  );
}

const useStyles = defineStyles((theme) => ({
  grid: { margin: -SPACING.xs },
  // Two equal columns, or one when large text does not fit.
  cell: { flexGrow: 1, minWidth: '50%', padding: SPACING.xs },
  group: {
    padding: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: theme.page,
    letterSpacing: 2,
  },
}));
