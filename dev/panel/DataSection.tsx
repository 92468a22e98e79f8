import {type Conditions, DEFAULT_CONDITIONS} from '../conditions';
import {DEMO_SYNC_CODE} from '../demoSyncCode';
import {type Action, ActionButton, ControlRow, Hint, Section} from './controls';
import type {SectionProps} from './types';

export function DataSection({device, conditions}: SectionProps) {
  const {server} = device;

  async function reinstallApp(changes?: Partial<Conditions>) {
    await device.conditions.update({
      ...DEFAULT_CONDITIONS,
      pendingSetup: {type: 'freshInstall'},
      ...changes,
    });
    device.restart();
  }

  /** Keeps the running app from syncing with a database that no longer knows it. */
  async function runOffline(action: Action) {
    await device.conditions.update({isOffline: true});
    try {
      await action();
    } catch (error) {
      await device.conditions.update({isOffline: conditions.isOffline});
      throw error;
    }
  }

  async function loadDemo() {
    await runOffline(() => server.loadDemo(new Date().toISOString()));
    await reinstallApp({
      permissions: {notifications: 'granted'},
      pendingSetup: {type: 'member', syncCode: DEMO_SYNC_CODE},
    });
  }

  async function resetAll() {
    await runOffline(() => server.reset());
    await reinstallApp();
  }

  return (
    <Section title="Data">
      <ControlRow>
        <ActionButton label="Load demo set" icon="store" action={loadDemo} />
        <ActionButton label="Reset all" icon="restore" action={resetAll} />
        <ActionButton label="Reinstall app" action={reinstallApp} />
      </ControlRow>
      <Hint>{`The first two erase the dev database and reset the clock; all three erase this device. The demo set's sync code is ${DEMO_SYNC_CODE}.`}</Hint>
    </Section>
  );
}
