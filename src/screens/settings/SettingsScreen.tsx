import {useNavigation} from '@react-navigation/native';

import {selectHiddenPlaces} from '../../../features/openings/placeFlags';
import {useAppSelector} from '../../../redux/hooks';
import {Banner} from '../../components/Banner';
import {TabHeader} from '../../components/Header';
import {ListGroup, ListRow} from '../../components/ListRow';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {usePermission} from '../../hooks/usePermission';
import {AlertsSection} from './AlertsSection';
import {PermissionsSection} from './PermissionsSection';
import {PlanSection} from './PlanSection';
import {RejectedWrites} from './WriteBanners';

const MAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

function NotificationsOffBanner() {
  const {status, action} = usePermission('notifications');
  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      message="Notifications are off, so alerts can't reach this device."
      action={action}
    />
  );
}

export function SettingsScreen() {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const hiddenCount = useAppSelector(selectHiddenPlaces).length;
  return (
    <Screen>
      <TabHeader overline="No account, no tracking" title="Settings" />
      <ScreenScrollView>
        <NotificationsOffBanner />
        <RejectedWrites />
        <AlertsSection />
        <PlanSection />
        <SectionLabel>Privacy</SectionLabel>
        <ListGroup>
          <ListRow
            icon="shield-lock-outline"
            title="Your data"
            onPress={() => navigation.navigate('YourData')}
          />
          <ListRow
            icon="eye-off-outline"
            title="Hidden places"
            value={hiddenCount > 0 ? String(hiddenCount) : undefined}
            onPress={() => navigation.navigate('HiddenPlaces')}
          />
        </ListGroup>
        <PermissionsSection />
        <SectionLabel>About</SectionLabel>
        <ListGroup>
          <ListRow
            role="link"
            icon="map-outline"
            title="Place data"
            subtitle="© OpenStreetMap contributors"
            onPress={() => openUrl(MAP_COPYRIGHT_URL)}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
