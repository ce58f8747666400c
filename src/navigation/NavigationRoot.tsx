import { useMemo, type ReactElement } from 'react';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { DialogHost, InertView, ToastHost } from '../components';
import { useAppTheme } from '../context/AppThemeContext';
import { useDialogStore } from '../stores/dialogStore';
import { useSheetStore } from '../stores/sheetStore';
import { ReminderTapHandler } from './ReminderTapHandler';
import { StackNavigator } from './StackNavigator';

/** The screens with their overlays, from back to front: sheets, the toast, the dialog. */
export function NavigationRoot(): ReactElement {
  const theme = useAppTheme();
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.colorScheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        primary: theme.brandFill,
        background: theme.page,
        card: theme.surface,
        text: theme.onSurface,
        border: theme.divider,
      },
    }),
    [theme],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <InertView isInert={isDialogOpen}>
        <BottomSheetModalProvider>
          <InertView isInert={isSheetOpen}>
            <StackNavigator />
          </InertView>
          <ReminderTapHandler />
        </BottomSheetModalProvider>
        <ToastHost />
      </InertView>
      <DialogHost />
    </NavigationContainer>
  );
}
