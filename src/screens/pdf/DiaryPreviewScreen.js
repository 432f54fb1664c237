import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { EmptyRange } from '../../components/pdf/EmptyRange';
import { PartSwitcher } from '../../components/pdf/PartSwitcher';
import { PdfPreview } from '../../components/pdf/PdfPreview';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollArea } from '../../components/ScrollArea';
import { planExportParts } from '../../domain/diaryExport';
import { useChild } from '../../hooks/useChildren';
import { useGetDiaryOutlineQuery } from '../../store/diaryEndpoints';
import { loadDiaryDocument } from '../../store/loadDiaryDocument';

function PartPreview({ childId, outline, startDate, endDate, isCoverPhotoOnly }) {
  const dispatch = useDispatch();
  const child = useChild(childId);
  const [partIndex, setPartIndex] = useState(0);
  const parts = planExportParts(outline, { startDate, endDate, isCoverPhotoOnly });

  if (parts.length === 0) {
    return (
      <ScrollArea>
        <EmptyRange childId={childId} />
      </ScrollArea>
    );
  }

  const request = { child, part: parts[partIndex], partCount: parts.length, isCoverPhotoOnly };
  const loadDocument = (options) => dispatch(loadDiaryDocument(request, options));

  return (
    <>
      {parts.length > 1 && (
        <PartSwitcher parts={parts} partIndex={partIndex} onChange={setPartIndex} />
      )}
      {/* The key releases one part before the next is loaded. */}
      <PdfPreview key={partIndex} loadDocument={loadDocument} />
    </>
  );
}

export function DiaryPreviewScreen({ route }) {
  const { t } = useTranslation();
  const query = useGetDiaryOutlineQuery(route.params.childId);
  const title = t('diaryExport.previewTitle');

  return (
    <QueryScreen query={query} title={title}>
      {(outline) => (
        <Screen header={<ScreenHeader title={title} />} isScrollable={false}>
          {/* The key reloads the preview if an entry changes on a screen above this one. */}
          <PartPreview key={query.fulfilledTimeStamp} outline={outline} {...route.params} />
        </Screen>
      )}
    </QueryScreen>
  );
}
