import { screen } from '@testing-library/react-native';

import { buildDiaryEntry, buildDiaryPhoto } from '../builders/buildDiaryEntry';
import { pressButton } from '../userActions';
import { renderDiary } from './diaryDriver';

/** Returns `entryCount` entries of one day, each with `photoCount` photos named like "0-2". */
export function buildPhotoEntries(entryCount, photoCount) {
  return Array.from({ length: entryCount }, (_, entryIndex) =>
    buildDiaryEntry({
      id: `entry-${entryIndex}`,
      createdAt: entryIndex,
      photos: Array.from({ length: photoCount }, (_, photoIndex) =>
        buildDiaryPhoto({ id: `${entryIndex}-${photoIndex}` }),
      ),
    }),
  );
}

/** Starts the app with Nora, Emil and `entries`, and opens the export of Nora's diary. */
export async function renderDiaryExport(entries, appOptions) {
  const app = await renderDiary(entries, appOptions);
  await pressButton('Export as PDF');
  return app;
}

export function getPreviewHtml() {
  return screen.getByLabelText('Preview of the PDF').props.html;
}
