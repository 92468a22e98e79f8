import {useState, useSyncExternalStore} from 'react';
import {ScrollView} from 'react-native';

import {Banner} from '../../src/components/Banner';
import type {DevDevice} from '../devDevice';
import {AddedPlacesSection} from './AddedPlacesSection';
import {BillingSection} from './BillingSection';
import {ClockSection} from './ClockSection';
import {ConditionsSection} from './ConditionsSection';
import {type Action, RunActionContext} from './controls';
import {DataSection} from './DataSection';
import {PlacesSection} from './PlacesSection';
import {PushesSection} from './PushesSection';
import {useDevStatus} from './useDevStatus';

const SECTIONS = [
  DataSection,
  PlacesSection,
  ClockSection,
  PushesSection,
  ConditionsSection,
  BillingSection,
  AddedPlacesSection,
];

/** Controls the dev server and the device's stand-ins, in the preview and on a phone. */
export function DevPanel({device}: {device: DevDevice}) {
  const {status, refreshStatus} = useDevStatus(device.server);
  const conditions = useSyncExternalStore(
    device.conditions.subscribe,
    device.conditions.get,
  );
  const [actionError, setActionError] = useState<string | null>(null);

  async function runAction(action: Action) {
    setActionError(null);
    await action().catch((error: Error) => setActionError(error.message));
    await refreshStatus();
  }

  const errorMessage =
    status === null
      ? `The dev server at ${device.server.apiUrl} does not answer. Start it with npm run dev.`
      : actionError;

  return (
    <RunActionContext.Provider value={runAction}>
      {errorMessage && (
        <Banner
          icon="alert-circle-outline"
          color="danger"
          message={errorMessage}
          className="mx-5 mt-3"
        />
      )}
      <ScrollView className="flex-1" contentContainerClassName="px-5 pb-5">
        {status &&
          SECTIONS.map((SectionView, index) => (
            <SectionView key={index} {...{device, conditions, status}} />
          ))}
      </ScrollView>
    </RunActionContext.Provider>
  );
}
