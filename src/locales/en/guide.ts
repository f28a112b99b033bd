import type { GuidePages } from '../guide-pages';

const quickStart = `
Keyplate turns this screen into a backdrop for keying, called the stage. The screen stays awake, and every change is saved. There is no account, and your data stays on this device.

1. Tap with three fingers, or touch and hold, to open the menu.
2. Pick a backdrop in **Color**.
3. Choose a **Layout** in **Markers**.
4. Tap **Lock for take** at the top of the menu.

## Lock for take

Locking freezes the orientation and screen brightness. Touches no longer open the menu and no message appears, but keys and remote control still work. To unlock, hold both top corners for 2 seconds.

## Before you roll

- Silence notifications with Do Not Disturb.
- Turn off True Tone, Night Shift or Night Light, and auto-brightness.
- Keep the actor in the app with Guided Access on iOS or app pinning on Android.
- In **Settings**, choose an **Orientation**, and the **Dark** appearance for a dark set.

## A second display

On Android, a foldable's second screen or a connected display shows the backdrop and markers, never the menu.

> iOS mirrors the whole screen, menu included. Close the menu before you roll.
`;

const color = `
Pick one of the 25 **Quick colors**, move the sliders or type a hex color. Tap any slider's number to type it.

## Green, blue or gray

- Green is the cleanest key for most cameras.
- Blue spills less light on faces, and suits night scenes and green costumes.
- Gray keeps reflections and casts a natural glow, but fingers must be masked instead of keyed.

## How bright

Judge it on the camera's monitor. Lower **Brightness** until the screen no longer clips or tints the actor's fingers. If it flickers, raise the device's own brightness and lower this slider instead.

**Hold screen brightness** in **Settings** keeps the backlight at one level for every take. Your own level returns when you leave the app.

## Blackout

**Black out** makes the whole stage black at once and keeps your setup. Use it for a screen that wakes during the shot.
`;

const markers = `
Every marker has to be painted out later, so use as few as the track needs. Four corners are usually enough. Add more for a close-up, or where a hand covers one.

## Place them

A **Layout** sets them all in one tap. **Add marker** puts one at the center, up to 12. **Corner markers** stay in the corners when the device rotates or folds.

With **Edit on stage**, drag a marker to move it, or hold it to delete it. Markers snap to the center lines and to each other.

## Make them trackable

Choose one of five styles, then raise **Size** and **Stroke** until they are clear on the monitor. Crosses suit sharp shots, and dots survive blur.

- **Darker** and **Lighter** use a shade of the backdrop, which tracks and still keys out.
- **Invert** uses the backdrop's opposite color.
- **Frame marker** adds a center crosshair and four guides that slide inward.
- **Hide markers** gives a clean pass without deleting them.

## Scrolling

With **Move with swipe**, markers follow the actor's finger and wrap around, so the compositor can track the scroll. Corner markers stay put.
`;

const media = `
From the bottom up, the stage draws the color, background image, overlays, video, markers and typed text. Files are copied into Keyplate, so you can delete the originals.

## Images

In **Overlays**, a **Background image** covers the stage. Lower its **Opacity** to let the color through.

**Add PNG** places any number of overlays, such as a status bar or a button to aim at. Select one to reorder, fade or delete it. **Place on stage** lets you drag, pinch and rotate it.

## Video

**Video** holds one MP4 or MOV, however large. You can play, scrub, loop, mute, resize and place it. It starts muted and holds its last frame, and no controls appear on the stage.

> H.264 in SDR is the safest choice. An HDR clip can make the backdrop look dimmer.

If a file goes missing, a placeholder stands in until you tap **Replace**.
`;

const presets = `
## Presets

**Save current** keeps the whole setup, images and video included, as one of up to 20 presets. Tap a preset to load it. Unsaved work that it replaces is kept as **Previous setup**.

To move a preset, choose **Export file** and send the \`.gspreset\` file to the other device. Open it there, or use **Import**.

> Presets are not in cloud backups. Export the ones you can't afford to lose.

**Reset to defaults** in **Settings** keeps your presets and remote control settings.

## PNG export

**Export** draws every visible layer as a PNG: HD, 4K, 8K or a custom size. **Screen** matches this display pixel for pixel. A video appears as its current frame. Share the result or use **Save to Photos**.

## Touch log

**Record** in **Export** logs the time and position of every touch, and the scroll offset, until you tap **Stop**. Share the take as CSV so the compositor can animate the interface to match. Nothing shows on the stage, and typed text is never logged.
`;

const remote = `
Cue the stage from TouchOSC, QLab, Companion or any other OSC controller.

1. Put both devices on the same network.
2. Turn on **Remote control** in **Remote**.
3. Point the controller at the address under **This device**, over UDP, on the **Listen port** (8000 by default).
4. Send \`/screen/toggle\` and check **Last messages**.

Keyplate listens only while it is on screen. A command without values also works from a button: the press runs it and the release is ignored. On a shared network, turn on **Only this controller**.

> Nothing arrives? Guest Wi-Fi often keeps devices apart. On iOS, allow Local Network access for Keyplate.

## Feedback

Turn on **Send feedback** and enter the **Controller address**. Each command is answered with \`/ack\` and its address, then the state message listed below: 1 or 0 for on or off, otherwise the current value.

A refused cue sends \`/screen/error\` with \`markers_full\`, \`no_video\` or \`preset_not_found\`.
`;

const keys = `
## Open the menu

In **Settings**, choose **Three-finger tap**, **Long press** or **Repeated taps**. Holding both top corners for 2 seconds always works. With a pointer, use Shift+click.

## Keys

| Key | Action |
| --- | --- |
| Tab | Black out, or show the backdrop |
| Space | Play or pause the video |
| Backspace | Rewind the video |
| M | Add a marker |
| H | Hide or show the markers |
| R | Reset the take |
| Cmd/Ctrl+K | Open or close the menu |
| Esc | Close the menu |

Resetting the take pauses the video at its start, clears typed text and returns swiped markers.

## Blind typing

Turn on **Blind typing** in **Keyboard**, choose a **Font size** and **Text color**, and close the menu. What the actor types appears on the stage, up to 2,000 characters, without autocorrect. Every key goes to the text, except Esc and Cmd/Ctrl+K. Tap the stage to bring back a dismissed keyboard.

With a **Script**, any key types its next character and Backspace takes one back. Typing stops at the script's end.

**Hide on-screen keyboard** keeps the backdrop whole. A hardware keyboard still types, and each tap on the stage types the script's next character.
`;

export const guidePages: GuidePages = {
  quickStart,
  color,
  markers,
  media,
  presets,
  remote,
  keys,
};
