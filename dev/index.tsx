import '@expo/metro-runtime';

import type { ReactElement } from 'react';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { devAdapters } from './browser/devAdapters';
import { devApi, setOpenServices } from './devApi';
import { DevFrame } from './panel/DevFrame';

window.evenkeelDev = devApi;

function DevRoot(): ReactElement {
  return (
    <DevFrame>
      <App adapters={devAdapters} onServicesOpened={setOpenServices} />
    </DevFrame>
  );
}

registerRootComponent(DevRoot);
