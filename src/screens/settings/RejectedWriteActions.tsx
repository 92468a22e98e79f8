import {View} from 'react-native';

import {writeDiscarded, writeRetried} from '../../../features/sync/queueSlice';
import {useAppDispatch} from '../../../redux/hooks';
import {Button} from '../../components/Button';

interface Props {
  target: string;
  /** Tells screen readers what was changed, where no title precedes the buttons. */
  name?: string;
}

/** Retry and Discard, for a write that the server refused. */
export function RejectedWriteActions({target, name}: Props) {
  const dispatch = useAppDispatch();
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button
        label="Retry"
        accessibilityLabel={name && `Retry saving ${name}`}
        variant="secondary"
        className="min-w-[45%] grow"
        onPress={() => dispatch(writeRetried(target))}
      />
      <Button
        label="Discard"
        accessibilityLabel={name && `Discard the change to ${name}`}
        variant="secondary"
        className="min-w-[45%] grow"
        onPress={() => dispatch(writeDiscarded(target))}
      />
    </View>
  );
}
