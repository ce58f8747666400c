import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';

import { ENTRY_APPEARANCE, MenuSheet } from '../../components';
import { ENTRY_TYPES, type EntryType } from '../../domain/entries/logEntry';
import { getRecordDefinition } from '../../domain/records';

const TYPE_DESCRIPTIONS: Record<EntryType, string> = {
  incident: 'Something that happened',
  exchange: 'A drop-off or a pickup',
  communication: 'A call, a talk or a message',
  note: 'Anything else worth keeping',
};

export function EntryTypeSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const items = ENTRY_TYPES.map((entryType) => ({
    ...ENTRY_APPEARANCE[entryType],
    title: getRecordDefinition(entryType).typeLabel,
    subtitle: TYPE_DESCRIPTIONS[entryType],
    onPress: () => navigation.navigate('EntryForm', { entryType }),
  }));
  return <MenuSheet title="What do you want to log?" items={items} onClose={onClose} />;
}
