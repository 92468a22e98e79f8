import {act, render} from '@testing-library/react-native';

import {App} from '../App';
import type {ScreenOptions} from './renderScreen';
import {createStoredContext} from './testStore';

/** Launches the whole app, background tasks included, on storage that holds the given state. */
export async function renderApp({
  prepare,
  ...state
}: Omit<ScreenOptions, 'params'> = {}) {
  const context = await createStoredContext(state);
  prepare?.(context);
  const {services, server, events} = context;
  render(<App services={services} />);
  await act(async () => {});
  return {services, server, events};
}
