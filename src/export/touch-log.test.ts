import { formatTouchRow, getLastTimeMs, TOUCH_LOG_HEADER } from './touch-log';

const SCREEN = { pixelSize: { width: 1080, height: 2400 }, pixelRatio: 2.625 };

describe('formatTouchRow', () => {
  it('converts a touch from points to screen pixels', () => {
    const sample = {
      phase: 'move',
      pointerId: 1,
      x: 100,
      y: 200.5,
      scrollX: 0,
      scrollY: -40,
    } as const;

    expect(formatTouchRow(16.666, sample, SCREEN)).toBe(
      '16.7,1,move,262.5,526.3,0,-105,1080,2400\n',
    );
  });

  it('leaves the pointer and position empty during momentum', () => {
    const sample = { phase: 'momentum', scrollX: 8, scrollY: 0 } as const;

    expect(formatTouchRow(500, sample, SCREEN)).toBe(
      '500,,momentum,,,21,0,1080,2400\n',
    );
  });
});

describe('getLastTimeMs', () => {
  it('reads the time of the last row', () => {
    expect(getLastTimeMs(`${TOUCH_LOG_HEADER}1,0,down\n2.5,0,up\n`)).toBe(2.5);
  });

  it('ignores a row that a full disk cut short', () => {
    expect(getLastTimeMs(`${TOUCH_LOG_HEADER}1,0,down\n2.5,0,u`)).toBe(1);
  });

  it('returns null for a take without touches', () => {
    expect(getLastTimeMs(TOUCH_LOG_HEADER)).toBeNull();
  });
});
