export function SecondDisplayRow(): null {
  return null;
}
