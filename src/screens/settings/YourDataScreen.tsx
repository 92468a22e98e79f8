import {useNavigation} from '@react-navigation/native';
import {Fragment, useState, type ComponentProps} from 'react';

import {deleteAllData} from '../../../features/devices/devices';
import {selectPlanStatus} from '../../../features/plans/planStatus';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {StackHeader} from '../../components/Header';
import {ListGroup, ListRow} from '../../components/ListRow';
import {RequestSheet} from '../../components/RequestSheet';
import {Screen, ScreenScrollView} from '../../components/Screen';
import {SectionLabel} from '../../components/SectionLabel';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';

interface Section {
  label: string;
  rows: ComponentProps<typeof ListRow>[];
}

/** Keep this in step with the server's models and docs/privacy.md. */
const SECTIONS: Section[] = [
  {
    label: 'Our server holds',
    rows: [
      {
        icon: 'map-marker-radius-outline',
        title: 'Your areas',
        subtitle:
          'The name, pin, radius and categories of each. A deleted area is erased after 30 days.',
      },
      {
        icon: 'storefront-outline',
        title: 'Your feed and alerts',
        subtitle: 'What opened and what we sent you, for 90 days.',
      },
      {
        icon: 'flag-outline',
        title: 'What you hid or reported',
        subtitle:
          'We can read your reports and their notes, and keep them for about 90 days.',
      },
      {
        icon: 'bell-outline',
        title: 'Your settings and plan',
        subtitle:
          "Alert choices, time zone, and your subscription's reference and end date. No payment details.",
      },
      {
        icon: 'devices',
        title: 'Your devices',
        subtitle:
          'The model, time zone, last visit and notification address of each, and your sync code, encrypted.',
      },
      {
        icon: 'history',
        title: 'When you made changes',
        subtitle:
          'Only the time, for a year, so that no change is applied twice.',
      },
    ],
  },
  {
    label: 'Used along the way',
    rows: [
      {
        icon: 'magnify',
        title: 'Street searches',
        subtitle:
          'We ask OpenStreetMap for you, and keep the results with no link to you.',
      },
      {
        icon: 'web',
        title: 'Your internet address',
        subtitle:
          'Never logged. A scrambled form is kept for an hour, to stop abuse.',
      },
      {
        icon: 'map-outline',
        title: 'Maps',
        subtitle: 'Google draws them, so it sees which streets you look at.',
      },
    ],
  },
  {
    label: 'Never leaves this device',
    rows: [
      {
        icon: 'navigation-variant-outline',
        iconColor: 'success',
        title: 'Your location',
        subtitle: 'Only used to centre the map and measure distances.',
      },
      {
        icon: 'bookmark-outline',
        iconColor: 'success',
        title: 'Your saved places',
        subtitle: "We don't know what you bookmark.",
      },
    ],
  },
];

export function YourDataScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const {willRenew} = useAppSelector(selectPlanStatus);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteData() {
    await dispatch(deleteAllData());
    showToast({message: 'Your data was deleted'});
    navigation.reset({index: 0, routes: [{name: 'Tabs'}]});
  }

  return (
    <Screen>
      <StackHeader title="Your data" />
      <ScreenScrollView>
        <Text color="foregroundSecondary">
          Awning has no accounts, ads or analytics. We never learn your name,
          email or phone number.
        </Text>
        {SECTIONS.map(({label, rows}) => (
          <Fragment key={label}>
            <SectionLabel>{label}</SectionLabel>
            <ListGroup>
              {rows.map(row => (
                <ListRow key={row.title} {...row} />
              ))}
            </ListGroup>
          </Fragment>
        ))}
        <Button
          label="Delete my data"
          icon="trash-can-outline"
          variant="danger"
          className="mt-6"
          onPress={() => setIsConfirming(true)}
        />
        <Text
          variant="detail"
          color="foregroundSecondary"
          className="mt-2 px-1 text-center">
          All we keep afterwards is an anonymous marker that tells each of your
          devices to clear itself.
        </Text>
      </ScreenScrollView>
      {isConfirming && (
        <RequestSheet
          title="Delete all your data?"
          message="Your areas, feed, saved places and settings will be erased from our server and from every linked device. This can't be undone."
          confirmLabel="Delete everything"
          isDestructive
          onConfirm={deleteData}
          onClose={() => setIsConfirming(false)}>
          {willRenew && (
            <Banner
              icon="credit-card-outline"
              message="This doesn't cancel your subscription. Cancel it in the store, or restore it afterwards."
            />
          )}
        </RequestSheet>
      )}
    </Screen>
  );
}
