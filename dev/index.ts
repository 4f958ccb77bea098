import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createRootComponent } from '../src/createRootComponent';
import { createDevRuntime } from './createDevRuntime';

registerRootComponent(createRootComponent(createDevRuntime));
