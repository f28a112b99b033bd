import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, PixelRatio, View } from 'react-native';
import { useStore } from 'zustand';

import {
  savePngToPhotos,
  setExportOrientation,
  sharePng,
} from '@/commands/export-png';
import { useApp } from '@/components/app/app-context';
import { useViewport } from '@/components/stage/use-viewport';
import {
  Button,
  ButtonRow,
  Card,
  Footnote,
  SegmentedControl,
  ValueRow,
} from '@/components/ui';
import {
  EXPORT_ORIENTATIONS,
  getExportSize,
  getOrientation,
  RESOLUTIONS,
} from '@/export/export-size';
import { getPixelSize } from '@/export/export-viewport';

import { ExportNotice } from './export-notice';
import { ExportPreview } from './export-preview';
import { useEdgeDraft, type EdgeDraft } from './use-edge-draft';

function EdgeRow({
  label,
  draft,
}: {
  label: string;
  draft: EdgeDraft;
}): ReactElement {
  return (
    <ValueRow
      label={label}
      draft={draft}
      characterCount={6}
      keyboardType="number-pad"
    />
  );
}

export function PngControls(): ReactElement {
  const app = useApp();
  const { t } = useTranslation();
  const { exportOptions, exportStatus } = app.stores;
  const options = useStore(exportOptions);
  const isBusy = useStore(exportStatus, status => status.isBusy);
  const widthDraft = useEdgeDraft('width');
  const heightDraft = useEdgeDraft('height');
  const screenPixelSize = getPixelSize(useViewport(), PixelRatio.get());
  const format = {
    pixelSize: getExportSize(options, screenPixelSize),
    hasSafeArea: options.resolution === 'screen',
  };
  const isCustom = options.resolution === 'custom';
  const isSizeValid = !isCustom || (widthDraft.isValid && heightDraft.isValid);

  function requestExport(exportPng: typeof sharePng): void {
    if (isSizeValid) {
      Keyboard.dismiss();
      void exportPng(app, format);
    } else {
      widthDraft.commit();
      heightDraft.commit();
    }
  }

  return (
    <>
      <ExportNotice />
      <ExportPreview {...format} />
      <SegmentedControl
        label={t('export.resolution')}
        segments={RESOLUTIONS.map(value => ({
          value,
          label: t(`export.resolutions.${value}`),
        }))}
        value={options.resolution}
        onChange={resolution => exportOptions.setState({ resolution })}
      />
      {isCustom && (
        <Card>
          <EdgeRow label={t('export.width')} draft={widthDraft} />
          <EdgeRow label={t('export.height')} draft={heightDraft} />
        </Card>
      )}
      {options.resolution === 'screen' ? (
        <View className="min-h-11 justify-center">
          <Footnote text={t('export.screenNote')} />
        </View>
      ) : (
        <SegmentedControl
          label={t('export.orientation')}
          segments={EXPORT_ORIENTATIONS.map(value => ({
            value,
            label: t(`export.orientations.${value}`),
            icon: `phone-${value}-outline`,
          }))}
          value={getOrientation(format.pixelSize)}
          onChange={orientation => setExportOrientation(app, orientation)}
        />
      )}
      <ButtonRow>
        <Button
          variant="primary"
          icon={isBusy ? undefined : 'share-outline'}
          label={t(isBusy ? 'export.busy' : 'export.share')}
          isDisabled={isBusy}
          isUnavailable={!isSizeValid}
          onPress={() => requestExport(sharePng)}
        />
        <Button
          label={t('export.save')}
          isDisabled={isBusy}
          isUnavailable={!isSizeValid}
          onPress={() => requestExport(savePngToPhotos)}
        />
      </ButtonRow>
    </>
  );
}
