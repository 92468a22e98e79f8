import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';

import {
  reportPlace,
  selectPlaceFlag,
  setPlaceHidden,
} from '../../../features/openings/placeFlags';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import type {PlaceView} from '../../api/generated';
import {Button} from '../../components/Button';
import {useToast} from '../../components/Toast';
import {getPlaceName} from '../../utils/places';
import {ReportSheet, type Report} from './ReportSheet';

interface Props {
  eventId: number;
  place: PlaceView;
}

/** Hide and Report wrong, which apply only to a place that has an opening. */
export function OpeningActions({eventId, place}: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const flag = useAppSelector(state => selectPlaceFlag(state, eventId));
  const [isReporting, setIsReporting] = useState(false);

  const hidePlace = () => {
    dispatch(setPlaceHidden(eventId, place, true));
    navigation.goBack();
    showToast({
      message: `${getPlaceName(place)} is hidden`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(setPlaceHidden(eventId, place, false)),
      },
    });
  };

  const submitReport = (report: Report) => {
    dispatch(reportPlace(eventId, place, report));
    setIsReporting(false);
    showToast({message: 'Thanks for telling us.'});
  };

  return (
    <>
      <View className="flex-row flex-wrap gap-2.5">
        {!flag?.hidden && (
          <Button
            label="Hide"
            icon="eye-off-outline"
            variant="secondary"
            className="min-w-[47%] grow"
            onPress={hidePlace}
          />
        )}
        <Button
          label={flag?.reported ? 'Reported' : 'Report wrong'}
          icon="flag-outline"
          variant="secondary"
          className="min-w-[47%] grow"
          isDisabled={flag?.reported}
          onPress={() => setIsReporting(true)}
        />
      </View>
      <ReportSheet
        isVisible={isReporting}
        onSubmit={submitReport}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
