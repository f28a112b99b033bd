import './src/styles/global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeServices } from '@/native';

import { AppRoot } from './app/app-root';

const services = createNativeServices();

registerRootComponent(() => createElement(AppRoot, { services }));
