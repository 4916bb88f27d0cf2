import { requireOptionalNativeModule } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState, type ReactElement } from 'react';

import { createFakeBilling } from '@/dev/fakes/fakeBilling';
import { createFakeOcr } from '@/dev/fakes/fakeOcr';
import { createFakeStorage } from '@/dev/fakes/fakeStorage';
import { createScenarioValues, SCENARIO_NAMES } from '@/dev/scenarios/createScenarioValues';
import { App } from '@/src/App';
import { deviceServices } from '@/src/services/deviceServices';
import type { Services } from '@/src/services/services';
import { closeJournal } from '@/src/stores/persistence/journalPersistence';

const phoneServices: Services = {
  ...deviceServices,
  billing: createFakeBilling({}),
  ocr: requireOptionalNativeModule('ExpoMlkitOcr') ? deviceServices.ocr : createFakeOcr({}),
};

/** Runs on the device's storage until a scenario is chosen in the developer menu. Reload to leave. */
export function PhoneApp(): ReactElement {
  const [services, setServices] = useState(phoneServices);

  useEffect(() => {
    void registerDevMenuItems(
      SCENARIO_NAMES.map((scenarioName) => ({
        name: `Scenario: ${scenarioName}`,
        shouldCollapse: true,
        callback() {
          closeJournal();
          const storage = createFakeStorage(createScenarioValues(scenarioName));
          setServices({ ...phoneServices, storage });
        },
      })),
    );
  }, []);

  return <App services={services} />;
}
