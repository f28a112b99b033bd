import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { stopEditing, undoEdit } from '@/commands/edit-mode';
import { addMarker } from '@/commands/markers';
import { useApp, useSetup, useUi } from '@/components/app/app-context';
import { Button, IconButton, Text } from '@/components/ui';
import { MAX_MARKER_COUNT } from '@/setup/limits';
import type { Marker } from '@/setup/schema';
import { getSafeRect, type Viewport } from '@/setup/stage-geometry';
import type { EditTarget } from '@/stores/ui';

import { useViewport } from '../use-viewport';

const EDGE_MARGIN = 12;
/** The area at the top or bottom that the toolbar covers. */
const COVERED_SIZE = { width: 240, height: 72 };

/** The bottom, unless the toolbar would cover a marker only there. */
function chooseEdge(markers: Marker[], viewport: Viewport): 'top' | 'bottom' {
  const { width, height } = getSafeRect(viewport);
  const coversMarker = (edgeY: number): boolean =>
    markers.some(
      ({ x, y }) =>
        Math.abs(x - 0.5) * width < COVERED_SIZE.width / 2 &&
        Math.abs(y - edgeY) * height < COVERED_SIZE.height,
    );
  return coversMarker(1) && !coversMarker(0) ? 'top' : 'bottom';
}

function Toolbar({ kind }: { kind: EditTarget['kind'] }): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const viewport = useViewport();
  const markers = useSetup(setup => setup.markers);
  const canUndo = useUi(ui => ui.undoHistory.length > 0);
  const isMarker = kind === 'markers';
  const edge = chooseEdge(isMarker ? markers : [], viewport);
  return (
    <View
      className={`absolute inset-x-4 items-center gap-2 ${edge === 'top' ? 'flex-col-reverse' : 'flex-col'}`}
      style={[
        styles.container,
        { [edge]: viewport.insets[edge] + EDGE_MARGIN },
      ]}>
      {!canUndo && (
        <View className="pointer-events-none max-w-full rounded-card bg-background px-3 py-1">
          <Text variant="note" color="textSecondary" className="text-center">
            {t(`edit.${kind}Hint`)}
          </Text>
        </View>
      )}
      <View className="flex-row items-center gap-0.5 rounded-full bg-background py-1 pl-1 pr-2">
        {isMarker && (
          <Text variant="mono" className="pl-3 pr-1.5">
            {`${markers.length}/${MAX_MARKER_COUNT}`}
          </Text>
        )}
        <IconButton
          label={t('common.undo')}
          icon="arrow-undo-outline"
          isDisabled={!canUndo}
          onPress={() => undoEdit(app)}
        />
        {isMarker && (
          <IconButton
            label={t('markers.add')}
            icon="add"
            onPress={() => addMarker(app)}
          />
        )}
        <View className="pl-1">
          <Button
            label={t('common.done')}
            variant="primary"
            size="small"
            onPress={() => stopEditing(app)}
          />
        </View>
      </View>
    </View>
  );
}

export function EditToolbar(): ReactElement | null {
  const kind = useUi(ui => ui.editTarget?.kind);
  return kind ? <Toolbar kind={kind} /> : null;
}

const styles = StyleSheet.create({ container: { pointerEvents: 'box-none' } });
