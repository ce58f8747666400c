import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../../context/AppThemeContext';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Layout';

type FormCardProps = { heading?: { overline: string; title: string }; children: ReactNode };

/** A card of fields. With `heading` it is the selector card that opens a form. */
export function FormCard({ heading, children }: FormCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card radius={heading ? 'hero' : 'panel'} gap="lg">
      {heading && (
        <Row gap="md">
          <View style={styles.bar} />
          <Column fill>
            <AppText variant="overline" color="onSurfaceVariant">
              {heading.overline}
            </AppText>
            <AppText role="heading" aria-level={2} variant="cardTitle">
              {heading.title}
            </AppText>
          </Column>
        </Row>
      )}
      {children}
    </Card>
  );
}

const useStyles = defineStyles((theme) => ({
  bar: { width: 4, height: 40, borderRadius: 2, backgroundColor: theme.decoration.brand },
}));
