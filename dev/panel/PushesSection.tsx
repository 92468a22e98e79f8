import {format} from 'date-fns';
import {nanoid} from 'nanoid';

import {ListRow} from '../../src/components/ListRow';
import {ActionButton, Hint, Section} from './controls';
import type {SectionProps} from './types';

const MAX_LISTED_PUSH_COUNT = 10;

export function PushesSection({device, status}: SectionProps) {
  const {push} = device.services;

  async function firePush() {
    await push.send(await push.register(), {
      id: nanoid(),
      kind: 'test',
      title: 'FakePush',
      body: 'Fired on the device, without the server.',
      eventId: null,
      isSilent: false,
    });
  }

  const latestPushes = status.pushes.slice(-MAX_LISTED_PUSH_COUNT).reverse();
  return (
    <Section title={`Pushes sent (${status.pushes.length})`}>
      {latestPushes.length === 0 && (
        <Hint>
          None yet. Free gets only the monthly digest; Pro and Premium get a
          push for each place.
        </Hint>
      )}
      {latestPushes.map(({token, payload, sentAt}) => (
        <ListRow
          key={`${token}/${payload.id}`}
          icon={payload.isSilent ? 'bell-sleep' : 'bell'}
          title={payload.title}
          subtitle={payload.body}
          value={format(sentAt, 'd MMM HH:mm')}
        />
      ))}
      <ActionButton label="Fire a push on this device" action={firePush} />
    </Section>
  );
}
