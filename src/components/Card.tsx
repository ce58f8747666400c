import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles } from '../context/AppThemeContext';
import { RADIUS, SPACING } from '../theme';
import { Touchable } from './Touchable';

type CardProps = ViewProps & { radius?: keyof typeof RADIUS; gap?: keyof typeof SPACING; onPress?(): unknown };

export function Card({ radius = 'card', gap, onPress, style, ...viewProps }: CardProps): ReactElement {
  const cardStyle = [useStyles().card, { borderRadius: RADIUS[radius], gap: gap && SPACING[gap] }, style];
  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Renders its children with a Divider between each pair. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={(child as ReactElement).key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

const useStyles = defineStyles((theme) => ({
  card: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: theme.divider },
}));
