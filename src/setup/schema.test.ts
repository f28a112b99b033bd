import { DEFAULT_SETUP } from './defaults';
import { relativePathSchema, setupSchema } from './schema';

test('accepts the default setup unchanged', () => {
  expect(setupSchema.parse(DEFAULT_SETUP)).toEqual(DEFAULT_SETUP);
});

test('turns the three-finger tap on when every menu gesture is off', () => {
  const gesture = { threeFinger: false, multiTapCount: null, longPress: false };

  const setup = setupSchema.parse({ ...DEFAULT_SETUP, gesture });

  expect(setup.gesture.threeFinger).toBe(true);
});

test('refuses two markers with the same id', () => {
  const marker = { id: 'a', x: 0, y: 0, isCorner: false };

  const result = setupSchema.safeParse({
    ...DEFAULT_SETUP,
    markers: [marker, marker],
  });

  expect(result.success).toBe(false);
});

test.each(['../a.png', '/a.png', 'media/../../a.png', 'file:///a', 'a\\b', ''])(
  'refuses the file reference %j',
  path => {
    expect(relativePathSchema.safeParse(path).success).toBe(false);
  },
);
