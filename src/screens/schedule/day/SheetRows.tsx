import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, PlainRow, Row, type IconName, type RowProps } from '../../../components';

/** A PlainRow without padding, for use in a sheet. */
export function SheetRow(props: RowProps): ReactElement {
  return <PlainRow {...props} style={styles.row} />;
}

/** One line of text, aligned with the text of a SheetRow. */
export function FactRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="md">
      <View style={styles.icon}>
        <Icon name={icon} size={18} />
      </View>
      <AppText variant="supporting">{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: 0 }, icon: { width: 44, alignItems: 'center' } });
