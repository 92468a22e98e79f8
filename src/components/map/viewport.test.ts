import {
  convertMetersToPoints,
  getViewport,
  projectCoordinates,
  unprojectOffset,
} from './viewport';

const SIZE = {width: 400, height: 232};
const METERS_PER_DEGREE = 111_195;

function createViewport(circle, props = {}) {
  return getViewport({label: 'Map', circle, ...props}, SIZE);
}

test.each([0, 52.5, -78, 85])(
  'a circle at latitude %d fills the shorter side less a margin',
  lat => {
    const viewport = createViewport({lat, lon: 0, radiusM: 500});

    expect(convertMetersToPoints(viewport, 500)).toBeCloseTo(100);
  },
);

test('insets shrink the frame', () => {
  const viewport = createViewport(
    {lat: 0, lon: 0, radiusM: 500},
    {insets: {top: 60, bottom: 40}},
  );

  expect(convertMetersToPoints(viewport, 500)).toBeCloseTo(50);
});

test('an editable map keeps its zoom while the radius grows from 300 to 500 m', () => {
  const getZoom = radiusM =>
    createViewport({lat: 0, lon: 0, radiusM}, {onCenterChange: jest.fn()}).zoom;

  expect(getZoom(300)).toBe(getZoom(500));
  expect(getZoom(550)).toBeLessThan(getZoom(500));
});

test('a map without a circle centers on its first marker', () => {
  const viewport = createViewport(null, {
    markers: [{id: 'node/1', category: 'cafe', lat: 43.7, lon: 7.4}],
  });

  expect(viewport.center).toEqual({lat: 43.7, lon: 7.4});
});

test('a map without content spans 360° of longitude', () => {
  const viewport = createViewport(null);

  expect(unprojectOffset(viewport, {x: 100, y: 0}).lon).toBeCloseTo(90);
});

test('points one radius north and east lie on the circle at latitude 78', () => {
  const viewport = createViewport({lat: 78, lon: 15, radiusM: 500});
  const latDelta = 500 / METERS_PER_DEGREE;
  const lonDelta = latDelta / Math.cos((78 * Math.PI) / 180);

  const north = projectCoordinates(viewport, {lat: 78 + latDelta, lon: 15});
  const east = projectCoordinates(viewport, {lat: 78, lon: 15 + lonDelta});

  expect(north.y).toBeCloseTo(-100, 1);
  expect(east.x).toBeCloseTo(100, 1);
});

test('a point across the antimeridian is projected beside the center', () => {
  const viewport = createViewport({lat: 0, lon: 179.999, radiusM: 500});

  const offset = projectCoordinates(viewport, {lat: 0, lon: -179.999});

  expect(offset.x).toBeCloseTo(44.5, 1);
});

test('an offset across the antimeridian wraps the longitude', () => {
  const viewport = createViewport({lat: 0, lon: 179.999, radiusM: 500});

  expect(unprojectOffset(viewport, {x: 44.5, y: 0}).lon).toBeCloseTo(
    -179.999,
    5,
  );
});

test('an offset toward the pole stops at latitude 85', () => {
  const viewport = createViewport({lat: 85, lon: 0, radiusM: 3000});

  expect(unprojectOffset(viewport, {x: 0, y: -100}).lat).toBe(85);
});
