import {useNavigation} from '@react-navigation/native';

import {
  membershipEndAcknowledged,
  selectMembershipEndReason,
} from '../../../features/settings/localSlice';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';

const NOTICES = {
  device_removed: {
    title: 'This device was removed',
    dismissLabel: 'Start afresh',
    message:
      'Another device removed it from your set, so your areas and feed were cleared here. Start afresh, or join again with the new sync code.',
  },
  sync_set_deleted: {
    title: 'Your data was deleted',
    dismissLabel: 'Start afresh',
    message:
      'Another of your devices chose "Delete my data". Your areas, feed and settings are gone from our server and from this device.',
  },
  credentials_missing: {
    title: 'Restored from a backup',
    dismissLabel: 'Continue without it',
    message:
      "Your areas and settings are here, but a backup doesn't include your sync code. Enter it to get your feed, plan and linked devices back.",
  },
};

/** Tells the user why the app cleared its data. It stays until dismissed, across restarts. */
export function MembershipEndedNotice() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const reason = useAppSelector(selectMembershipEndReason);
  if (!reason) {
    return null;
  }

  const dismissNotice = () => dispatch(membershipEndAcknowledged());
  const {title, message, dismissLabel} = NOTICES[reason];
  return (
    <Sheet
      isVisible
      title={title}
      onClose={dismissNotice}
      footer={
        <>
          <Button label={dismissLabel} onPress={dismissNotice} />
          {reason !== 'sync_set_deleted' && (
            <Button
              label="I have a sync code"
              variant="text"
              onPress={() => {
                dismissNotice();
                navigation.navigate('JoinSet');
              }}
            />
          )}
        </>
      }>
      <Text color="foregroundSecondary">{message}</Text>
    </Sheet>
  );
}
