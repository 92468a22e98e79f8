import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {syncState} from '../../../features/sync/synchronize';
import {buildArea, buildSyncResponse, HOME_ID} from '../../../jest/builders';
import {renderAreaEditor} from '../../../jest/renderAreaEditor';
import {renderScreen} from '../../../jest/renderScreen';
import {AreaEditorScreen} from './AreaEditorScreen';

const WITH_HOME = {snapshot: {areas: [buildArea()]}};
const EDIT_HOME = {...WITH_HOME, params: {areaId: HOME_ID}};

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));
const toggleCategory = name =>
  fireEvent.press(screen.getByRole('checkbox', {name}));
const typeName = text =>
  fireEvent.changeText(screen.getByLabelText('Name'), text);
const getOperations = store =>
  store.getState().queue.map(entry => entry.operation);

describe('a new area', () => {
  test('is queued with its values, and the Areas tab opens', async () => {
    const {store, getRoute} = await renderAreaEditor(WITH_HOME);

    fireEvent(screen.getByLabelText('Radius'), 'valueChange', 849.99994);
    typeName('  Work ');
    toggleCategory('Wine bar');
    toggleCategory('Cafe');
    pressButton('Save');

    expect(getOperations(store)).toMatchObject([
      {
        type: 'createArea',
        area: {name: 'Work', radiusM: 850, categories: ['cafe', 'wine_bar']},
      },
    ]);
    expect(getRoute()).toMatchObject({name: 'Tabs', params: {screen: 'Areas'}});
  });

  test('is created once when Save is pressed twice', async () => {
    const {store} = await renderAreaEditor(WITH_HOME);
    typeName('Work');
    pressButton('Select all');
    const saveButton = screen.getByRole('button', {name: 'Save'});

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(getOperations(store)).toHaveLength(1);
  });

  test.each([
    ['the world view', {}, '20.0000, 0.0000'],
    ['the last area', WITH_HOME, '52.5268, 13.3962'],
    [
      "the user's position",
      {...WITH_HOME, permissions: {position: {lat: 48.85, lon: 2.35}}},
      '48.8500, 2.3500',
    ],
  ])('starts at %s', async (_description, options, expectedCoordinates) => {
    await renderAreaEditor(options);

    expect(screen.getByText(expectedCoordinates)).toBeOnTheScreen();
  });

  test('cannot be saved at the world view until the pin has moved', async () => {
    const {store} = await renderAreaEditor();
    typeName('Work');
    toggleCategory('Cafe');

    pressButton('Save');
    expect(screen.getByText(/or drag the pin/)).toBeOnTheScreen();
    expect(getOperations(store)).toEqual([]);

    fireEvent(screen.getByLabelText(/^Pin at/), 'accessibilityAction', {
      nativeEvent: {actionName: 'east'},
    });
    pressButton('Save');
    expect(getOperations(store)).toHaveLength(1);
  });
});

describe('validation', () => {
  test('a blank name and no categories block Save with inline errors', async () => {
    const {store} = await renderAreaEditor(WITH_HOME);
    typeName('   ');
    expect(screen.queryByText('Give this area a name.')).toBeNull();

    pressButton('Save');

    expect(screen.getByText('Give this area a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one category.')).toBeOnTheScreen();
    expect(getOperations(store)).toEqual([]);
  });

  test('an error disappears once its field is valid', async () => {
    await renderAreaEditor(WITH_HOME);
    pressButton('Save');

    toggleCategory('Cafe');

    expect(screen.queryByText('Choose at least one category.')).toBeNull();
  });

  test.each([
    [40, 1],
    [41, 0],
  ])('a name of %d emoji queues %d writes', async (length, expectedCount) => {
    const {store} = await renderAreaEditor(EDIT_HOME);

    typeName('🥐'.repeat(length));
    expect(screen.getByText(`${length}/40`)).toBeOnTheScreen();
    pressButton('Save');

    expect(getOperations(store)).toHaveLength(expectedCount);
  });
});

describe('an existing area', () => {
  test('is updated with the unchanged fields intact', async () => {
    const {store} = await renderAreaEditor(EDIT_HOME);

    toggleCategory('Bar');
    pressButton('Save');

    expect(getOperations(store)).toMatchObject([
      {
        type: 'updateArea',
        areaId: HOME_ID,
        area: {name: 'Home', lat: 52.5268, categories: ['cafe', 'bar']},
      },
    ]);
  });

  test('can be deleted without a discard question', async () => {
    const {store, getRoute} = await renderAreaEditor(EDIT_HOME);
    typeName('Flat');

    pressButton('Delete this area');
    pressButton('Delete area');

    expect(getOperations(store)).toMatchObject([{type: 'deleteArea'}]);
    expect(getRoute().name).toBe('Tabs');
  });

  test('that another device deletes is saved as a new one', async () => {
    const {store, server} = await renderAreaEditor(EDIT_HOME);
    typeName('Flat');
    server.setReplies('POST /sync', buildSyncResponse({areas: []}));
    await act(() => store.dispatch(syncState()));

    pressButton('Save');

    expect(getOperations(store)).toMatchObject([
      {type: 'createArea', area: {name: 'Flat', lat: 52.5268}},
    ]);
  });

  test('is read-only while paused, and leads to Plans', async () => {
    const {getRoute} = await renderAreaEditor({
      ...EDIT_HOME,
      snapshot: {areas: [buildArea({paused: true})]},
    });

    expect(screen.getByRole('checkbox', {name: 'Cafe'})).toBeDisabled();
    expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
    expect(screen.queryByLabelText(/^Pin at|^Search|^Save$/)).toBeNull();
    pressButton('See plans');
    expect(getRoute().name).toBe('Plans');
  });

  test('that no longer exists is reported', async () => {
    await renderScreen(AreaEditorScreen, {params: {areaId: HOME_ID}});

    expect(screen.getByText('This area is gone')).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('asks nothing after a change was reverted', async () => {
    const {getRoute} = await renderAreaEditor(EDIT_HOME);
    toggleCategory('Bar');
    toggleCategory('Bar');

    pressButton('Close');

    expect(getRoute().name).toBe('Tabs');
  });

  test('"Keep editing" keeps the typed text', async () => {
    await renderAreaEditor(EDIT_HOME);
    typeName('Flat');

    pressButton('Close');
    pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('Discard leaves without a write', async () => {
    const {store, getRoute} = await renderAreaEditor(EDIT_HOME);
    typeName('Flat');

    pressButton('Close');
    pressButton('Discard');

    expect(getRoute().name).toBe('Tabs');
    expect(getOperations(store)).toEqual([]);
  });

  test("Android's back action asks before discarding", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const {getRoute} = await renderAreaEditor();
    typeName('Flat');

    const [, handleBack] = addListener.mock.lastCall;
    act(() => {
      handleBack();
    });

    expect(screen.getByText('Discard this area?')).toBeOnTheScreen();
    expect(getRoute().name).toBe('Subject');
  });
});

test('the form covers the map while the keyboard leaves the name no room', async () => {
  await renderAreaEditor();
  const getFormTop = () =>
    screen.getByTestId('area-form').props.style.marginTop;
  const initialTop = getFormTop();

  fireEvent(screen.getByLabelText('Name'), 'focus');
  fireEvent(screen.getByTestId('area-editor'), 'layout', {
    nativeEvent: {layout: {height: initialTop + 100}},
  });

  expect(getFormTop()).toBeLessThan(100);
});
