import {Text} from '../../components/Text';

/** The credit that OpenStreetMap's licence requires beside its data. */
export function Attribution({className}: {className: string}) {
  return (
    <Text variant="detail" color="foregroundSecondary" className={className}>
      © OpenStreetMap contributors
    </Text>
  );
}
