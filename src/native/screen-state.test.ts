import { getScreenBrightness, getScreenOrientation } from './screen-state';

const mockModule = { getRotation: jest.fn(), getBrightness: jest.fn() };

jest.mock('../../modules/hardware-input', () => ({
  requireScreenStateModule: () => mockModule,
}));

test.each([
  ['a phone', 0, 'portrait_up', false],
  ['a phone', 1, 'landscape_right', true],
  ['a phone', 2, 'portrait_down', false],
  ['a phone', 3, 'landscape_left', true],
  ['a landscape tablet', 0, 'landscape_right', true],
  ['a landscape tablet', 1, 'portrait_down', false],
  ['a landscape tablet', 2, 'landscape_left', true],
  ['a landscape tablet', 3, 'portrait_up', false],
])(
  'reports %s after %i quarter turns as %s',
  async (_device, quarterTurnCount, expectedOrientation, isLandscape) => {
    mockModule.getRotation.mockResolvedValue({ quarterTurnCount, isLandscape });

    expect(await getScreenOrientation()).toBe(expectedOrientation);
  },
);

test.each([
  [0.4, 0.4],
  [-0.004, 0],
  [8, 1],
])('reports a backlight level of %d as %d', async (level, expectedLevel) => {
  mockModule.getBrightness.mockResolvedValue(level);

  expect(await getScreenBrightness()).toBe(expectedLevel);
});
