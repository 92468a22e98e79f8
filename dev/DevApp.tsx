import {useEffect, useState} from 'react';
import {DevSettings, NativeModules} from 'react-native';

import {App} from '../App';
import {createNativeServices} from '../src/services/native';
import {loadConditionStore} from './conditions';
import {type DevDevice, startDevDevice} from './devDevice';
import {DEFAULT_API_PORT} from './devServerClient';
import {DevPanelModal} from './panel/DevPanelModal';

/** The dev server runs on the host that served the bundle. */
function getApiUrl(): string {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${DEFAULT_API_PORT}`;
}

async function startPhoneDevice(): Promise<DevDevice> {
  const platformServices = createNativeServices();
  return startDevDevice({
    apiUrl: getApiUrl(),
    conditions: await loadConditionStore(platformServices.storage),
    platformServices,
    restart: () => DevSettings.reload(),
  });
}

// Started once per bundle, because Android mounts the root again with each activity.
const devicePromise = startPhoneDevice();

/** The root of debug builds: the app on the native adapters and the fakes, with the dev panel. */
export function DevApp() {
  const [device, setDevice] = useState<DevDevice | null>(null);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    devicePromise.then(setDevice);
    DevSettings.addMenuItem('Dev panel', () => setIsPanelOpen(true));
  }, []);

  if (!device) {
    return null;
  }
  return (
    <>
      <App services={device.services} />
      {isPanelOpen && (
        <DevPanelModal device={device} onClose={() => setIsPanelOpen(false)} />
      )}
    </>
  );
}
