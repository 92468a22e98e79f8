import {useNavigation} from '@react-navigation/native';
import {FlatList, useWindowDimensions} from 'react-native';

import {selectAreas, selectAreaUsage} from '../../../features/areas/areas';
import {selectPlanStatus} from '../../../features/plans/planStatus';
import {useAppSelector} from '../../../redux/hooks';
import {RadarIllustration} from '../../components/brand/RadarIllustration';
import {EmptyState} from '../../components/EmptyState';
import {TabHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {useNow} from '../../hooks/useNow';
import {PLAN_DETAILS} from '../plans/planText';
import {AreaRow} from './list/AreaRow';
import {UsageCard} from './list/UsageCard';

/** Below this height the full illustration would push the button off the screen. */
const SHORT_WINDOW_HEIGHT = 680;

export function AreasScreen() {
  const navigation = useNavigation();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const now = useNow();
  const areas = useAppSelector(selectAreas);
  const usage = useAppSelector(selectAreaUsage);
  const {plan} = useAppSelector(selectPlanStatus);

  const addArea = () =>
    navigation.navigate(usage.isAtLimit ? 'Plans' : 'AreaEditor');

  return (
    <Screen>
      <TabHeader
        overline={`${PLAN_DETAILS[plan].name} plan`}
        title="Areas"
        trailing={
          <IconButton
            icon="plus"
            label="Add area"
            variant="accent"
            onPress={addArea}
          />
        }
      />
      <FlatList
        data={areas}
        renderItem={({item}) => <AreaRow area={item} now={now} />}
        contentContainerClassName="grow gap-2.5 px-5 pb-5"
        ListHeaderComponent={
          <UsageCard
            {...usage}
            pausedCount={areas.filter(area => area.paused).length}
          />
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<RadarIllustration size={isShort ? 96 : 190} />}
            title="No areas yet"
            message="Drop a pin, set a radius, and we'll watch it for new places."
            action={{label: 'Add an area', icon: 'plus', onPress: addArea}}
          />
        }
      />
    </Screen>
  );
}
