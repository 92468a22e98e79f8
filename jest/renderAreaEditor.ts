import {fireEvent, screen} from '@testing-library/react-native';

import {AreaEditorScreen} from '../src/screens/areas/AreaEditorScreen';
import {renderScreen, type ScreenOptions} from './renderScreen';

/** Renders the editor and lays out its map, which draws nothing before that. */
export async function renderAreaEditor(options?: ScreenOptions) {
  const context = await renderScreen(AreaEditorScreen, options);
  fireEvent(screen.getByLabelText('Map of the area'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 390}},
  });
  return context;
}
