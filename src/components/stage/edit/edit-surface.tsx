import type { GestureType } from 'react-native-gesture-handler';

import type { EditTarget } from '@/stores/ui';

export function EditSurface(_props: {
  target: EditTarget;
  touchGesture: GestureType;
}): null {
  return null;
}
