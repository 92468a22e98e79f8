import {selectAlertSettings} from '../../../features/settings/preferences';
import {writeRetried} from '../../../features/sync/queueSlice';
import {selectRejectedPlaceWrites} from '../../../features/sync/writes';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {getPlaceName} from '../../utils/places';
import {RejectedWriteActions} from './RejectedWriteActions';

const PLACE_WRITE_VERBS = {hide: 'hide', unhide: 'restore', report: 'report'};

interface RejectedWriteProps {
  title: string;
  message: string | null;
  target: string;
}

function RejectedWrite({title, message, target}: RejectedWriteProps) {
  return (
    <Card role="alert" className="mt-2 gap-1 px-3.5 pb-3.5 pt-1">
      <ListRow
        icon="sync-alert"
        iconColor="danger"
        title={title}
        subtitle={message ?? undefined}
      />
      <RejectedWriteActions target={target} />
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
