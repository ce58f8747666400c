import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { defineStyles, useAppTheme } from '../../context/AppThemeContext';
import { RADIUS, SPACING } from '../../theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { useInputStyles } from './useInputStyles';

type SearchBoxProps = { label: string; value: string; onChange(value: string): void };

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  return (
    <Row style={styles.box}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.onSurfaceVariant}
        keyboardAppearance={theme.colorScheme}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={[useInputStyles().text, styles.input]}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={20}
          color="onSurfaceVariant"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles((theme) => ({
  box: {
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADIUS.row,
    borderColor: theme.inputOutline,
    backgroundColor: theme.surface,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: SPACING.sm, outlineWidth: 0, outlineStyle: 'solid' },
}));
