import { DEFAULT_SETUP } from './defaults';
import { getDisplayScene } from './display-scene';

const METRICS = {
  width: 800,
  height: 400,
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const CENTER_MARKER = { id: 'center', x: 0.5, y: 0.5, isCorner: false };

function getScene(changes, metrics = METRICS) {
  const setup = { ...DEFAULT_SETUP, markers: [CENTER_MARKER], ...changes };
  return getDisplayScene(setup, metrics);
}

test('uses the backdrop color after brightness', () => {
  const scene = getScene({ bgColor: { r: 0, g: 0, b: 255 }, brightness: 50 });

  expect(scene.backgroundColor).toBe('#000080');
});

test('draws inverted markers in the complement of the backdrop', () => {
  expect(getScene({ markersInverted: true }).shapeColor).toBe('#FF4EBF');
});

test('draws a cross as two filled bars at the marker position', () => {
  expect(getScene({ markerStroke: 4 }).shapes).toEqual([
    { pathData: 'M0 18 h40 v4 h-40 Z', x: 380, y: 180, strokeWidth: 0 },
    { pathData: 'M18 0 h4 v40 h-4 Z', x: 380, y: 180, strokeWidth: 0 },
  ]);
});

test('draws a dot as a filled circle', () => {
  expect(getScene({ markerStyle: 'dot' }).shapes).toMatchObject([
    {
      pathData: 'M0 20 a20 20 0 0 1 40 0 a20 20 0 0 1 -40 0 Z',
      strokeWidth: 0,
    },
  ]);
});

test('draws a triangle as a stroked path through three points', () => {
  expect(getScene({ markerStyle: 'triangle' }).shapes).toMatchObject([
    {
      pathData: expect.stringMatching(/^M20 \S+ L38.5 \S+ L1.5 \S+ Z$/),
      strokeWidth: 3,
    },
  ]);
});

test('places a corner marker inside the safe area of that display', () => {
  const markers = [{ id: 'corner', x: 1, y: 1, isCorner: true }];
  const insets = { top: 0, right: 50, bottom: 20, left: 0 };

  const scene = getScene({ markers }, { ...METRICS, insets });

  expect(scene.shapes[0]).toMatchObject({ x: 686, y: 316 });
});

test('draws the frame marker as four guides and a crosshair', () => {
  const frame = { ...DEFAULT_SETUP.frame, enabled: true };

  const { shapes } = getScene({ markers: [], frame, markerStroke: 2 });

  expect(shapes.map(shape => shape.pathData)).toEqual([
    'M80 40 h640 v2 h-640 Z',
    'M80 358 h640 v2 h-640 Z',
    'M80 40 h2 v320 h-2 Z',
    'M718 40 h2 v320 h-2 Z',
    'M350 199 h100 v2 h-100 Z',
    'M399 150 h2 v100 h-2 Z',
  ]);
});

test('omits the markers and the frame marker while they are hidden', () => {
  const frame = { ...DEFAULT_SETUP.frame, enabled: true };

  expect(getScene({ markersHidden: true, frame }).shapes).toEqual([]);
});

test('is black and empty during blackout', () => {
  const frame = { ...DEFAULT_SETUP.frame, enabled: true };

  expect(getScene({ blackout: true, frame })).toMatchObject({
    backgroundColor: '#000000',
    shapes: [],
  });
});
