import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './Layout';

/** Gives its children equal widths, and wraps when a label does not fit, as with large text. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children);
  const cellStyle = { flexGrow: 1, minWidth: `${100 / buttons.length - 3}%`, maxWidth: '100%' } as const;
  return (
    <Row gap="sm" wrap>
      {buttons.map((button, index) => (
        <View key={index} style={cellStyle}>
          {button}
        </View>
      ))}
    </Row>
  );
}
