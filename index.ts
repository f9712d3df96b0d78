// uuid needs `crypto.getRandomValues`, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';

import { App } from './src/App';
import { createExpoServices } from './src/platform/expo/createExpoServices';
import { expoComponents } from './src/platform/expo/expoComponents';

// The app hides the splash screen itself, once its theme and fonts are ready.
void preventAutoHideAsync();

const services = createExpoServices();

function Root(): ReactElement {
  return createElement(App, { services, components: expoComponents });
}

registerRootComponent(Root);
