import { ROUTES } from '../constants/routes';
import { DiaryExportScreen } from '../screens/pdf/DiaryExportScreen';
import { DiaryPreviewScreen } from '../screens/pdf/DiaryPreviewScreen';
import { VisitSummaryScreen } from '../screens/pdf/VisitSummaryScreen';

/** Screen components by route name. */
export const PDF_SCREENS = {
  [ROUTES.diaryExport]: DiaryExportScreen,
  [ROUTES.diaryPreview]: DiaryPreviewScreen,
  [ROUTES.visitSummary]: VisitSummaryScreen,
};
