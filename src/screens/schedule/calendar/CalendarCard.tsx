import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, Row } from '../../../components';
import { MAX_DATE, MIN_DATE, type DateRange } from '../../../domain/dates';
import { SPACING } from '../../../theme';

type CalendarCardProps = {
  heading: ReactNode;
  /** The displayed dates. A chevron is disabled when they reach the supported limit. */
  range: DateRange;
  /** Completes the chevrons' labels, as in "Next month". */
  pageName: string;
  onChangePage(direction: -1 | 1): void;
  children: ReactNode;
};

export function CalendarCard({ heading, range, pageName, onChangePage, children }: CalendarCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <IconButton
          label={`Previous ${pageName}`}
          icon="chevron-back"
          size={22}
          disabled={range.startDate <= MIN_DATE}
          onPress={() => onChangePage(-1)}
        />
        <Column fill align="center">
          {heading}
        </Column>
        <IconButton
          label={`Next ${pageName}`}
          icon="chevron-forward"
          size={22}
          disabled={range.endDate >= MAX_DATE}
          onPress={() => onChangePage(1)}
        />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: 14 },
  header: { marginHorizontal: -SPACING.xs },
});
