import { useEffect, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { defineStyles } from '../context/AppThemeContext';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useLockStatus } from '../hooks/useLockStatus';
import { closeDialog, useDialogStore, type OpenDialog } from '../stores/dialogStore';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { Column } from './Layout';

/** Renders the dialog of `showDialog`. It is not a native modal, which would be drawn above the lock screen. */
export function DialogHost(): ReactElement | null {
  const dialog = useDialogStore((state) => state.dialog);
  return dialog && <Dialog {...dialog} />;
}

function Dialog({ title, message, actions, cancelLabel = 'Cancel' }: OpenDialog): ReactElement {
  const styles = useStyles();
  const cancelDialog = (): void => closeDialog();
  // The newest handler runs first, so a dialog that opens beneath the lock would take the lock screen's back press.
  useHardwareBack(cancelDialog, useLockStatus() === 'open');
  useEffect(() => Keyboard.dismiss(), []);

  const cancelButton = <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />;
  const actionButtons = actions.map(({ label, value, isDestructive }, index) => (
    <Button
      key={label}
      label={label}
      variant={isDestructive ? 'destructive' : index === 0 ? 'primary' : 'secondary'}
      onPress={() => closeDialog(value)}
    />
  ));

  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.scrim]} contentContainerStyle={styles.content}>
      <Card
        role="alertdialog"
        aria-modal
        aria-label={title}
        // View flattening would mount the children beside this view, and their escape gesture would not reach it.
        collapsable={false}
        onAccessibilityEscape={cancelDialog}
        radius="hero"
        gap="sm"
        style={styles.card}
      >
        <AppText role="heading" aria-level={1} variant="sheetTitle">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" style={styles.message}>
          {message}
        </AppText>
        {actions.length > 1 ? (
          <Column gap="sm">
            {actionButtons}
            {cancelButton}
          </Column>
        ) : (
          <ButtonRow>
            {cancelButton}
            {actionButtons}
          </ButtonRow>
        )}
      </Card>
    </ScrollView>
  );
}

const useStyles = defineStyles((theme) => ({
  scrim: { backgroundColor: theme.scrim },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xxl, paddingVertical: 64 },
  card: { padding: SPACING.xl },
  message: { marginBottom: SPACING.md },
}));
