import {format} from 'date-fns';

import {Text} from '../../src/components/Text';
import {ActionButton, ControlRow, Section} from './controls';
import type {SectionProps} from './types';

const STEPS = [
  {label: '1 hour', duration: {hours: 1}},
  {label: '1 day', duration: {days: 1}},
  {label: '7 days', duration: {days: 7}},
  {label: '30 days', duration: {days: 30}},
];

export function ClockSection({device: {server}, status}: SectionProps) {
  return (
    <Section title="Clock">
      <Text variant="cardTitle">
        {format(status.now, 'EEE d MMM yyyy, HH:mm')}
      </Text>
      <ControlRow>
        {STEPS.map(({label, duration}) => (
          <ActionButton
            key={label}
            label={`+${label}`}
            accessibilityLabel={`Advance ${label}`}
            action={() => server.advanceClock(duration)}
          />
        ))}
      </ControlRow>
    </Section>
  );
}
