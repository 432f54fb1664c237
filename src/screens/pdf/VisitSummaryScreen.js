import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { PdfPreview } from '../../components/pdf/PdfPreview';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useChild } from '../../hooks/useChildren';
import { useToday } from '../../hooks/useToday';
import { loadVisitSummaryDocument } from '../../store/loadVisitSummaryDocument';

export function VisitSummaryScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const today = useToday();
  const { childId, visitId } = route.params;
  const child = useChild(childId);
  const loadDocument = () => dispatch(loadVisitSummaryDocument({ child, visitId }));

  return (
    <Screen header={<ScreenHeader title={t('health.summary.title')} />} isScrollable={false}>
      {/* The key reloads the age and the last seven days at midnight. */}
      <PdfPreview key={today} loadDocument={loadDocument} />
    </Screen>
  );
}
