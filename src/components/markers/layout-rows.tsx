import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { undoEdit } from '@/commands/edit-mode';
import { applyMarkerLayout, clearMarkers } from '@/commands/markers';
import { useApp, useSetup, useUi } from '@/components/app/app-context';
import { useViewport } from '@/components/stage/use-viewport';
import {
  Button,
  ButtonRow,
  ChoiceGroup,
  PressableRow,
  Text,
  TileChoice,
} from '@/components/ui';
import {
  findLayout,
  getLayoutPositions,
  MARKER_LAYOUTS,
  type MarkerLayout,
} from '@/setup/marker-layouts';

interface LayoutDiagramProps {
  layout: MarkerLayout;
  isLandscape: boolean;
}

function LayoutDiagram({
  layout,
  isLandscape,
}: LayoutDiagramProps): ReactElement {
  return (
    <View
      className={`rounded-md border border-textSecondary p-[7px] ${isLandscape ? 'h-10 w-14' : 'h-14 w-10'}`}>
      <View className="flex-1">
        {getLayoutPositions(layout, isLandscape).map(({ x, y }, index) => (
          <View
            key={index}
            className="absolute -m-0.5 h-1 w-1 rounded-full bg-text"
            style={{ left: `${x * 100}%`, top: `${y * 100}%` }}
          />
        ))}
      </View>
    </View>
  );
}

export function LayoutRows(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const { width, height } = useViewport();
  const markers = useSetup(setup => setup.markers);
  const canUndo = useUi(ui => ui.undoHistory.length > 0);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLandscape = width > height;
  const currentLayout = findLayout(markers);
  const otherName = markers.length > 0 ? 'customLayout' : 'noLayout';
  return (
    <View>
      <PressableRow
        label={t('markers.layout')}
        value={t(
          `markers.${currentLayout ? (`layouts.${currentLayout}` as const) : otherName}`,
        )}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View className="gap-2 pb-3">
          <ChoiceGroup label={t('markers.layout')} className="-mx-1 flex-row">
            {MARKER_LAYOUTS.map(layout => (
              <TileChoice
                key={layout}
                label={t(`markers.layouts.${layout}`)}
                isSelected={layout === currentLayout}
                onSelect={() => applyMarkerLayout(app, layout, isLandscape)}
                className="flex-1">
                <View className="grow items-center gap-1.5 rounded-swatch bg-control py-2.5">
                  <LayoutDiagram layout={layout} isLandscape={isLandscape} />
                  <Text variant="tab" className="text-center">
                    {t(`markers.layouts.${layout}`)}
                  </Text>
                </View>
              </TileChoice>
            ))}
          </ChoiceGroup>
          <ButtonRow>
            <Button
              label={t('common.undo')}
              icon="arrow-undo-outline"
              size="small"
              isDisabled={!canUndo}
              onPress={() => undoEdit(app)}
            />
            <Button
              label={t('markers.clear')}
              variant="danger"
              size="small"
              isDisabled={markers.length === 0}
              onPress={() => clearMarkers(app)}
            />
          </ButtonRow>
        </View>
      )}
    </View>
  );
}
