import core from './core.json';
import exportStrings from './export.json';
import guide from './guide.json';
import keyboard from './keyboard.json';
import media from './media.json';
import presets from './presets.json';
import remote from './remote.json';
import secondDisplay from './second-display.json';

export const englishStrings = {
  ...core,
  ...media,
  ...presets,
  ...exportStrings,
  ...remote,
  ...keyboard,
  ...guide,
  ...secondDisplay,
};
