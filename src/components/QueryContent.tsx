import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../context/AppThemeContext';
import type { QueryResult } from '../hooks/useServiceQuery';
import { RADIUS } from '../theme';
import { Card } from './Card';
import { Column } from './Layout';
import { StatusMessage } from './StatusMessage';

type QueryContentProps<Data> = { query: QueryResult<Data>; placeholderCount?: number; children(data: Data): ReactNode };

/** Renders placeholder rows while `query` loads, a retry when it fails, and otherwise `children`. */
export function QueryContent<Data>({ query, placeholderCount = 3, children }: QueryContentProps<Data>): ReactNode {
  if (query.hasFailed) {
    return (
      <StatusMessage
        icon="alert-circle-outline"
        title="This didn’t load"
        message="Your records haven’t been changed."
        action={{ label: 'Try again', onPress: query.reloadData }}
      />
    );
  }
  return query.data === undefined ? <PlaceholderRows rowCount={placeholderCount} /> : children(query.data);
}

function PlaceholderRows({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} radius="row" gap="md" style={styles.row}>
          <View style={[styles.block, styles.tile]} />
          <Column fill gap="sm">
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = defineStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  block: { borderRadius: RADIUS.input, backgroundColor: theme.divider },
  tile: { width: 44, height: 44 },
  title: { width: '55%', height: 14 },
  subtitle: { width: '75%', height: 10 },
}));
