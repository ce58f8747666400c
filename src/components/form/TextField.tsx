import type { ReactElement } from 'react';

import type { FieldValues } from 'react-hook-form';

import { findWritingHints } from '../../domain/writing/findWritingHints';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextBox, type TextBoxProps } from '../inputs/TextBox';
import { Column, Row } from '../Layout';
import { useBoundField, type BoundFieldProps } from './useBoundField';

type TextFieldProps<Values extends FieldValues> = BoundFieldProps<Values> &
  Omit<TextBoxProps, 'value' | 'onChangeText'> & {
    /** Points out absolutes, labels and guessed motives below the field. */
    hasWritingHints?: boolean;
  };

export function TextField<Values extends FieldValues>({
  control,
  name,
  hasWritingHints,
  ...boxProps
}: TextFieldProps<Values>): ReactElement {
  const { value, onChange, frameProps } = useBoundField<string, Values>({ control, name, ...boxProps });
  return (
    <Column gap="sm">
      <TextBox {...boxProps} {...frameProps} value={value} onChangeText={onChange} />
      {hasWritingHints &&
        findWritingHints(value).map(({ kind, message }) => (
          <Row key={kind} aria-live="polite" gap="xs" align="flex-start">
            <Icon name="bulb" size={17} color="brand" />
            <AppText variant="caption" color="brand">
              {message}
            </AppText>
          </Row>
        ))}
    </Column>
  );
}
