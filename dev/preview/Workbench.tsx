import './styles/workbench.css';

import {useEffect, useState} from 'react';
import type {Root} from 'react-dom/client';

import {AwningIcon} from '../../src/components/brand/AwningIcon';
import {DevPanel} from '../panel/DevPanel';
import {deviceNumber, getDeviceUrl} from './pageOptions';
import type {PreviewDevice} from './previewDevice';

/**
 * Returns the device in the frame, which publishes a new one at each restart. The promises of
 * an unloaded frame never settle, so `startTime` keys the components that await them.
 */
function useFrameDevice() {
  const [frame, setFrame] = useState<{
    device: PreviewDevice;
    startTime: number;
  }>();
  useEffect(() => {
    const handleStart = (event: CustomEvent<PreviewDevice>) =>
      setFrame({device: event.detail, startTime: Date.now()});
    window.addEventListener('awningdevicestart', handleStart);
    return () => window.removeEventListener('awningdevicestart', handleStart);
  }, []);
  return frame;
}

function Workbench() {
  const frame = useFrameDevice();
  return (
    <div className="workbench">
      <main className="workbench-phone">
        <iframe title="Awning app" src={window.location.href} />
      </main>
      <aside className="workbench-panel" aria-label="Dev panel">
        <header>
          <AwningIcon size={40} />
          <h1>Dev panel</h1>
          <a
            href={getDeviceUrl(deviceNumber + 1)}
            target="_blank"
            rel="noreferrer">
            Open another device
          </a>
        </header>
        {frame && <DevPanel key={frame.startTime} device={frame.device} />}
      </aside>
    </div>
  );
}

/** Shows the app in a phone frame, beside the dev panel. */
export function renderWorkbench(root: Root): void {
  root.render(<Workbench />);
}
