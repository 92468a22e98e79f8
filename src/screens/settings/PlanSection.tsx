import {useNavigation} from '@react-navigation/native';

import {selectDevices} from '../../../features/devices/devices';
import {selectPlanStatus} from '../../../features/plans/planStatus';
import {useAppSelector} from '../../../redux/hooks';
import {ListGroup, ListRow} from '../../components/ListRow';
import {SectionLabel} from '../../components/SectionLabel';
import {Spinner} from '../../components/Spinner';
import {useNow} from '../../hooks/useNow';
import {describeExpiry, PLAN_DETAILS} from '../plans/planText';
import {usePurchases} from '../plans/usePurchases';

export function PlanSection() {
  const navigation = useNavigation();
  const now = useNow();
  const status = useAppSelector(selectPlanStatus);
  const deviceCount = useAppSelector(selectDevices).length;
  const {activity, restorePurchases} = usePurchases();
  const isRestoring = activity === 'restoring';
  return (
    <>
      <SectionLabel>Plan and devices</SectionLabel>
      <ListGroup>
        <ListRow
          icon="star-four-points"
          title="Plans"
          subtitle={describeExpiry(status, now)}
          value={PLAN_DETAILS[status.plan].name}
          onPress={() => navigation.navigate('Plans')}
        />
        <ListRow
          icon="devices"
          title="Devices"
          value={deviceCount > 0 ? String(deviceCount) : undefined}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="restore"
          title="Restore purchases"
          trailing={isRestoring && <Spinner label="Restoring" />}
          isDisabled={isRestoring}
          onPress={restorePurchases}
        />
      </ListGroup>
    </>
  );
}
