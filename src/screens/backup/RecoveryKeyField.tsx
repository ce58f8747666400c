import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TextField } from '../../components';
import { RECOVERY_KEY_LENGTH } from '../../domain/backup/recoveryKey';
import type { RecoveryKeyForm } from './useRecoveryKeyForm';

export function RecoveryKeyField({ form }: { form: RecoveryKeyForm }): ReactElement {
  return (
    <TextField
      control={form.control}
      name="recoveryKey"
      label="Recovery key"
      hint={`${RECOVERY_KEY_LENGTH} letters and digits. Capitals, spaces and hyphens don’t matter.`}
      multiline
      autoCapitalize="characters"
      autoCorrect={false}
      spellCheck={false}
      // Android keyboards do not learn what is typed in a password field.
      keyboardType={Platform.select({ android: 'visible-password', ios: 'ascii-capable' } as const)}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onSubmitEditing={form.submitForm}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 80, letterSpacing: 1 } });
