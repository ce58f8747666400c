import { useState, type ReactElement } from 'react';

import { Card, LabelEditor, ListRow, MenuSheet } from '../../components';
import { useServices } from '../../context/ServicesContext';
import type { CustomOption } from '../../domain/options/customOption';
import { INCIDENT_CATEGORIES } from '../../domain/options/incidentCategories';
import { deleteCustomOption, renameCustomOption, setCustomOptionHidden } from '../../services/options';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';

export function CustomOptionRow({ option }: { option: CustomOption }): ReactElement {
  const { id, label, parentKey, hidden } = option;
  const services = useServices();
  const [mode, setMode] = useState<'row' | 'menu' | 'rename'>('row');
  const showRow = (): void => setMode('row');

  async function confirmDeletion(): Promise<void> {
    const message = `“${label}” will no longer be offered. Entries that use it keep it.`;
    if (
      !(await requestConfirmation({
        title: 'Delete this option?',
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    )
      return;
    const outcome = await deleteCustomOption(services, id);
    showToast(outcome === 'hidden' ? 'Saved entries use this option, so it was hidden' : 'Option deleted');
  }

  if (mode === 'rename') {
    return (
      <Card>
        <LabelEditor
          label="New label"
          initialText={label}
          submitLabel="Save"
          onSubmit={(text) => renameCustomOption(services, id, text)}
          onClose={showRow}
        />
      </Card>
    );
  }
  return (
    <ListRow
      icon="pricetag"
      tone={hidden ? 'neutral' : 'brand'}
      title={label}
      subtitle={parentKey ? INCIDENT_CATEGORIES[parentKey].label : undefined}
      pill={hidden ? { label: 'Hidden', tone: 'neutral' } : null}
      onPress={() => setMode('menu')}
    >
      {mode === 'menu' && (
        <MenuSheet
          title={label}
          onClose={showRow}
          items={[
            { icon: 'create', tone: 'brand', title: 'Rename', onPress: () => setMode('rename') },
            {
              icon: hidden ? 'eye' : 'eye-off',
              tone: 'brand',
              title: hidden ? 'Show' : 'Hide',
              onPress: () => setCustomOptionHidden(services, id, !hidden),
            },
            { icon: 'trash', tone: 'critical', title: 'Delete', titleColor: 'critical', onPress: confirmDeletion },
          ]}
        />
      )}
    </ListRow>
  );
}
