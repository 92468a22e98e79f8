import {useState} from 'react';

import {selectArea} from '../../../features/areas/areas';
import {useAppSelector} from '../../../redux/hooks';
import type {RootScreenProps} from '../../navigation/types';
import {AreaEditor} from './editor/AreaEditor';
import {MissingArea} from './MissingArea';

export function AreaEditorScreen({route}: RootScreenProps<'AreaEditor'>) {
  const areaId = route.params?.areaId;
  const currentArea = useAppSelector(state => selectArea(state, areaId));
  // If another device deletes the area meanwhile, the form keeps what the user
  // typed, and saving it creates a new area.
  const [initialArea] = useState(currentArea);
  const area = currentArea ?? initialArea;

  return areaId && !area ? <MissingArea /> : <AreaEditor area={area} />;
}
