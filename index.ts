import { createElement } from 'react';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import { createExpoAdapters } from './src/platform/expo/createExpoAdapters';

void preventAutoHideAsync();

const adapters = createExpoAdapters();

registerRootComponent(() => createElement(App, { adapters }));
