import { useTranslation } from 'react-i18next';

import { PhotoPager } from '../../components/diary/PhotoPager';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SystemBars } from '../../components/SystemBars';
import { COLORS } from '../../constants/theme';
import { ThemeContext, useTheme } from '../../context/ThemeContext';
import { formatEntryTitle } from '../../i18n/formatDiaryEntry';
import { useGetDiaryEntryQuery } from '../../store/diaryEndpoints';

/** Uses the dark colours regardless of the theme setting. */
export function PhotoViewerScreen({ route }) {
  const { t } = useTranslation();
  const { entryId, photoIndex } = route.params;
  const entryQuery = useGetDiaryEntryQuery(entryId);
  const darkTheme = { ...useTheme(), colors: COLORS.dark, colorScheme: 'dark' };

  return (
    <ThemeContext value={darkTheme}>
      <SystemBars />
      <QueryScreen query={entryQuery} title={t('tabs.diary')}>
        {(entry) => (
          <Screen
            header={<ScreenHeader title={entry && formatEntryTitle(entry)} />}
            isScrollable={false}
          >
            {entry && <PhotoPager photos={entry.photos} initialIndex={photoIndex} />}
          </Screen>
        )}
      </QueryScreen>
    </ThemeContext>
  );
}
