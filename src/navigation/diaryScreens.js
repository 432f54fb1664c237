import { ROUTES } from '../constants/routes';
import { DiaryEntryScreen } from '../screens/diary/DiaryEntryScreen';
import { DiaryFormScreen } from '../screens/diary/DiaryFormScreen';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { PhotoViewerScreen } from '../screens/diary/PhotoViewerScreen';

/** Screen components by route name. */
export const DIARY_SCREENS = {
  [ROUTES.diary]: DiaryScreen,
  [ROUTES.diaryEntry]: DiaryEntryScreen,
  [ROUTES.diaryForm]: DiaryFormScreen,
  [ROUTES.photoViewer]: PhotoViewerScreen,
};
