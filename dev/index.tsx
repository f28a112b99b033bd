import '../src/styles/global.css';

import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';

import { AppRoot } from '../app/app-root';
import { createBrowserServices } from './services';

const services = createBrowserServices();

function PreviewRoot(): ReactElement {
  return <AppRoot services={use(services)} />;
}

registerRootComponent(PreviewRoot);
