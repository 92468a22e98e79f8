import './styles/phone.css';

import {useState} from 'react';
import type {Root} from 'react-dom/client';

import {App} from '../../App';
import {createEmitter} from '../../src/services/emitter';
import {loadConditionStore} from '../conditions';
import {type DevDevice, startDevDevice} from '../devDevice';
import {DevPanelModal} from '../panel/DevPanelModal';
import {createBrowserServices, createBrowserStorage} from './browserServices';
import {apiUrl, deviceNumber, getDeviceUrl, initialLink} from './pageOptions';
import {publishDevice, type SystemLog} from './previewDevice';
import {SystemUi} from './system/SystemUi';

function PhoneOverlays({device}: {device: DevDevice}) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <>
      <SystemUi onOpenDevPanel={() => setIsPanelOpen(true)} />
      {isPanelOpen && (
        <DevPanelModal device={device} onClose={() => setIsPanelOpen(false)} />
      )}
    </>
  );
}

/** Runs the app across the whole window, on the browser stand-ins. */
export async function renderPhone(root: Root): Promise<void> {
  const conditions = await loadConditionStore(createBrowserStorage('dev'));
  const log: SystemLog = {copiedTexts: [], sharedTexts: [], openedUrls: []};
  const linkPresses = createEmitter<string>();
  const device = await startDevDevice({
    apiUrl,
    conditions,
    platformServices: createBrowserServices({
      conditions,
      log,
      linkPresses,
      initialLink,
    }),
    restart: () => window.location.replace(getDeviceUrl(deviceNumber)),
  });

  root.render(
    <>
      <App services={device.services} />
      <PhoneOverlays device={device} />
    </>,
  );
  publishDevice({...device, log, openLink: linkPresses.emit});
}
