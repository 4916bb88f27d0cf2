import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeServices } from '@/dev/fakes/createFakeServices';
import type { FakeOptions } from '@/dev/fakes/fakeOptions';
import { createScenarioValues } from '@/dev/scenarios/createScenarioValues';
import type { PickFileResult, SharedFile } from '@/src/services/fileSharing';
import type { Services } from '@/src/services/services';

import { browserDateTimePicker } from './browserDateTimePicker';

/** Opens HTML, which stands in for a PDF, in a new tab, and downloads any other file. */
function presentFile({ fileName, mimeType, contents, encoding }: SharedFile): void {
  const data =
    encoding === 'base64'
      ? Uint8Array.from(atob(contents), (character) => character.charCodeAt(0))
      : contents;
  const url = URL.createObjectURL(new Blob([data], { type: mimeType }));
  if (mimeType === 'text/html') return void window.open(url);

  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

async function pickTextFile(maxByteCount: number): Promise<PickFileResult> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });

  const file = input.files?.[0];
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', text: await file.text() };
}

/** Returns the fakes selected by the URL's query, with sharing, printing and picking made usable. */
export function createBrowserServices(): Services {
  const options: FakeOptions = Object.fromEntries(new URLSearchParams(window.location.search));
  const isInMemory = Boolean(options.scenario ?? options.storage);
  const fakes = createFakeServices(
    options,
    isInMemory ? createScenarioValues(options.scenario ?? 'empty', options) : undefined,
  );

  return {
    ...fakes,
    storage: isInMemory ? fakes.storage : AsyncStorage,
    dateTimePicker: browserDateTimePicker,
    fileSharing: {
      ...fakes.fileSharing,
      shareFile: (file) => fakes.fileSharing.shareFile(file).then(() => presentFile(file)),
      pickTextFile,
    },
  };
}
