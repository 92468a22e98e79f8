import {selectArea} from '../../../features/areas/areas';
import {useAppSelector} from '../../../redux/hooks';
import type {RootScreenProps} from '../../navigation/types';
import {MissingArea} from './MissingArea';
import {AreaOverview} from './overview/AreaOverview';

export function AreaOverviewScreen({route}: RootScreenProps<'AreaOverview'>) {
  const area = useAppSelector(state => selectArea(state, route.params.areaId));
  return area ? <AreaOverview key={area.id} area={area} /> : <MissingArea />;
}
