import {type Conditions, DEFAULT_CONDITIONS} from '../conditions';
import {DEMO_SYNC_CODE} from '../demoSyncCode';
import {ActionButton, ControlRow, Hint, Section} from './controls';
import type {SectionProps} from './types';

export function DataSection({device}: SectionProps) {
  async function reinstallApp(changes?: Partial<Conditions>) {
    await device.conditions.update({
      ...DEFAULT_CONDITIONS,
      pendingSetup: {type: 'freshInstall'},
      ...changes,
    });
    device.restart();
  }

  async function loadDemo() {
    await device.server.reset();
    await device.server.loadDemo();
    await reinstallApp({
      permissions: {notifications: 'granted'},
      pendingSetup: {type: 'member', syncCode: DEMO_SYNC_CODE},
    });
  }

  async function resetAll() {
    await device.server.reset();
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
