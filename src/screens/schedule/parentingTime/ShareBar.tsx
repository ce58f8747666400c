import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../../../context/AppThemeContext';
import { PARENTS } from '../../../domain/people';
import type { ParentCounts } from '../../../domain/schedule';
import { PARENT_TONES, RADIUS } from '../../../theme';

/** Decorative: the text beside it must state the counts. */
export function ShareBar({ counts }: { counts: ParentCounts }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {PARENTS.filter((parent) => counts[parent] > 0).map((parent) => (
        <View key={parent} style={[styles[parent], { flex: counts[parent] }]} />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ decoration }) => ({
  bar: { flexDirection: 'row', height: 12, gap: 2, borderRadius: RADIUS.full, overflow: 'hidden' },
  me: { backgroundColor: decoration[PARENT_TONES.me] },
  coparent: { backgroundColor: decoration[PARENT_TONES.coparent] },
}));
