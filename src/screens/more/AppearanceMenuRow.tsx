import { useState, type ReactElement } from 'react';

import { ChipGroup, listChoices, PlainRow, Sheet } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { useServices } from '../../context/ServicesContext';
import { updateSettings } from '../../services/profile';

const THEME_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function AppearanceMenuRow(): ReactElement {
  const services = useServices();
  const { settings } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PlainRow
        icon="contrast"
        tone="brand"
        title="Appearance"
        subtitle={THEME_LABELS[settings.themePreference]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Appearance" onClose={() => setIsSheetOpen(false)}>
          <ChipGroup
            label="Theme"
            choices={listChoices(THEME_LABELS)}
            value={settings.themePreference}
            onChange={(themePreference) => updateSettings(services, { themePreference })}
          />
        </Sheet>
      )}
    </>
  );
}
