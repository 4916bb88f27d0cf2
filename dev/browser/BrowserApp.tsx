import type { ReactElement } from 'react';

import { App } from '@/src/App';

import { createBrowserServices } from './createBrowserServices';

const services = createBrowserServices();

export function BrowserApp(): ReactElement {
  return <App services={services} />;
}
