import type { ReactElement } from 'react';

import { App } from '@/src/App';

import { createBrowserServices } from './createBrowserServices';

// @noble/hashes yields with `scheduler.yield` if it exists, whose continuations run ahead of React's
// renders and freeze the backup progress. Without it, it uses `setTimeout`, as it does on a phone.
Reflect.deleteProperty(globalThis, 'scheduler');

const services = createBrowserServices();

export function BrowserApp(): ReactElement {
  return <App services={services} />;
}
