import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DividedList } from './Card';
import { PlainRow, type RowProps } from './ListRow';
import { Sheet } from './Sheet';

type MenuSheetProps = { title: string; items: (RowProps & { onPress(): unknown })[]; onClose(): void };

/** A sheet of actions. Choosing one closes the sheet. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        <DividedList>
          {items.map((item) => (
            <PlainRow
              key={item.title}
              {...item}
              style={styles.row}
              onPress={() => {
                onClose();
                return item.onPress();
              }}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
