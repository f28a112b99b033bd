export function HiddenTextInput(): null {
  return null;
}
