import { memo, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { startEditing } from '@/commands/edit-mode';
import {
  deleteOverlay,
  moveOverlay,
  replaceOverlayFile,
  selectOverlay,
  setOverlayOpacity,
} from '@/commands/overlays';
import { useApp } from '@/components/app/app-context';
import {
  askSourceAndImport,
  confirmAndRemove,
} from '@/components/media/media-dialogs';
import { MediaSummary } from '@/components/media/media-summary';
import { ReplaceButton } from '@/components/media/replace-button';
import { useIsMissing, useMedia } from '@/components/media/use-media';
import { Button, Icon } from '@/components/ui';
import type { Overlay } from '@/setup/schema';

import { OpacityRow } from './opacity-row';

interface OverlayCardProps {
  overlay: Overlay;
  /** Counted from the top layer. */
  index: number;
  overlayCount: number;
  createDragGesture: (overlayId: string) => PanGesture;
  /** Scrolls a card that has just expanded into view. */
  revealCard: (card: View) => void;
}

function DragHandle(): ReactElement {
  return (
    <View
      testID="drag-handle"
      collapsable={false}
      className="h-[72px] w-12 items-center justify-center">
      <Icon name="reorder-two-outline" size={22} color="textSecondary" />
    </View>
  );
}

function OverlayControls({ overlay }: { overlay: Overlay }): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const { id, fileName } = overlay;

  function confirmDeletion(): Promise<void> {
    const title = t('overlays.deleteTitle', { name: fileName });
    return confirmAndRemove(app, { title, label: t('common.delete') }, () =>
      deleteOverlay(app, id),
    );
  }

  return (
    <View className="px-4 pb-2">
      <OpacityRow
        opacity={overlay.opacity}
        onChange={opacity => setOverlayOpacity(app, id, opacity)}
      />
      <View className="flex-row flex-wrap gap-x-2">
        <View className="max-w-full grow">
          <Button
            size="small"
            icon="move-outline"
            label={t('media.place')}
            onPress={() => startEditing(app, { kind: 'overlay', id })}
          />
        </View>
        <View className="max-w-full grow">
          <Button
            size="small"
            icon="trash-outline"
            label={t('common.delete')}
            onPress={confirmDeletion}
          />
        </View>
      </View>
    </View>
  );
}

/** The copy of a card that follows the finger. */
export function DraggedOverlayCard({
  overlay,
}: {
  overlay: Overlay;
}): ReactElement {
  return (
    <View className="my-1.5 flex-row items-center rounded-card border border-primaryText bg-card pl-4">
      <MediaSummary file={overlay} thumbnailFit="contain" />
      <DragHandle />
    </View>
  );
}

export const OverlayCard = memo(function OverlayCard({
  overlay,
  index,
  overlayCount,
  createDragGesture,
  revealCard,
}: OverlayCardProps): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const { id } = overlay;
  const isMissing = useIsMissing(overlay);
  const isSelected = useMedia(media => media.selectedOverlayId === id);
  const cardRef = useRef<View>(null);
  const dragGesture = useMemo(
    () => createDragGesture(id),
    [createDragGesture, id],
  );

  const lastIndex = overlayCount - 1;
  const moves = (
    [
      { name: 'moveUp', targetIndex: Math.max(0, index - 1) },
      { name: 'moveDown', targetIndex: Math.min(lastIndex, index + 1) },
      { name: 'moveToTop', targetIndex: 0 },
      { name: 'moveToBottom', targetIndex: lastIndex },
    ] as const
  ).filter(move => move.targetIndex !== index);

  function toggleSelection(): void {
    selectOverlay(app, isSelected ? null : id);
    requestAnimationFrame(() => cardRef.current && revealCard(cardRef.current));
  }

  function replaceFile(): Promise<void> {
    const title = t('media.replaceTitle', { name: overlay.fileName });
    return askSourceAndImport(app, title, source =>
      replaceOverlayFile(app, source, id),
    );
  }

  function runMove(actionName: string): void {
    const move = moves.find(({ name }) => name === actionName);
    if (move) {
      moveOverlay(app, id, move.targetIndex);
    }
  }

  return (
    <View
      ref={cardRef}
      collapsable={false}
      className={`rounded-card border bg-card ${isSelected ? 'border-primaryText' : 'border-transparent'}`}>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={overlay.fileName}
          aria-expanded={isSelected}
          accessibilityHint={isMissing ? t('media.missing') : undefined}
          accessibilityActions={moves.map(({ name }) => ({
            name,
            label: t(`overlays.${name}`),
          }))}
          onAccessibilityAction={event => runMove(event.nativeEvent.actionName)}
          onPress={toggleSelection}
          className="flex-1 flex-row pl-4 pr-1 active:opacity-60">
          <MediaSummary file={overlay} thumbnailFit="contain" />
        </Pressable>
        <GestureDetector gesture={dragGesture}>
          <DragHandle />
        </GestureDetector>
      </View>
      {isMissing && (
        <View className="px-4">
          <ReplaceButton onPress={replaceFile} />
        </View>
      )}
      {isSelected && <OverlayControls overlay={overlay} />}
    </View>
  );
});
