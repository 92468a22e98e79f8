import {View} from 'react-native';

import {selectAlertSettings} from '../../../features/settings/preferences';
import {writeDiscarded, writeRetried} from '../../../features/sync/queueSlice';
import {selectRejectedPlaceWrites} from '../../../features/sync/writes';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {getPlaceName} from '../../utils/places';

const PLACE_WRITE_VERBS = {hide: 'hide', unhide: 'restore', report: 'report'};

interface RejectedWriteProps {
  title: string;
  message: string | null;
  target: string;
}

function RejectedWrite({title, message, target}: RejectedWriteProps) {
  const dispatch = useAppDispatch();
  return (
    <Card role="alert" className="mt-2 px-3.5 pb-3.5 pt-1">
      <ListRow
        icon="sync-alert"
        iconColor="danger"
        title={title}
        subtitle={message ?? undefined}
      />
      <View className="mt-1 flex-row flex-wrap gap-2.5">
        <Button
          label="Retry"
          variant="secondary"
          className="min-w-[45%] grow"
          onPress={() => dispatch(writeRetried(target))}
        />
        <Button
          label="Discard"
          variant="secondary"
          className="min-w-[45%] grow"
          onPress={() => dispatch(writeDiscarded(target))}
        />
      </View>
    </Card>
  );
}

/** The changes to settings, hides and reports that the server refused. */
export function RejectedWrites() {
  const {write} = useAppSelector(selectAlertSettings);
  const placeWrites = useAppSelector(selectRejectedPlaceWrites);
  return (
    <>
      {write.state === 'rejected' && (
        <RejectedWrite {...write} title="Couldn't save your alert settings" />
      )}
      {placeWrites.map(({type, place, message, target}) => (
        <RejectedWrite
          key={target}
          title={`Couldn't ${PLACE_WRITE_VERBS[type]} ${getPlaceName(place)}`}
          message={message}
          target={target}
        />
      ))}
    </>
  );
}

export function UnsyncedSettingsBanner() {
  const dispatch = useAppDispatch();
  const {write} = useAppSelector(selectAlertSettings);
  if (write.state !== 'unsynced') {
    return null;
  }
  return (
    <Banner
      icon="cloud-off-outline"
      message="Saved here, but not synced yet."
      action={{
        label: 'Retry',
        onPress: () => dispatch(writeRetried(write.target)),
      }}
      className="mt-2"
    />
  );
}
