import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';

/* eslint-disable @typescript-eslint/no-require-imports -- require() defers evaluation without a second bundle */
const PlatformApp = lazy(async () => {
  if (process.env.EXPO_OS !== 'web') {
    return { default: (require('./phone/PhoneApp') as typeof import('./phone/PhoneApp')).PhoneApp };
  }

  // Skia reads global.CanvasKit at import time, so the app is evaluated after CanvasKit has loaded.
  // import() creates a lazy bundle; require() would add CanvasKit, which imports "fs", to the native one.
  const { loadCanvasKit } = await import('./browser/loadCanvasKit');
  await loadCanvasKit();
  const { BrowserApp } = require('./browser/BrowserApp') as typeof import('./browser/BrowserApp');
  return { default: BrowserApp };
});

function DevApp(): ReactElement {
  return (
    <Suspense>
      <PlatformApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
