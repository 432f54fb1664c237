import { screen } from '@testing-library/react-native';

import {
  buildPhotoEntries,
  getPreviewHtml,
  renderDiaryExport,
} from '../../../test/drivers/pdfDriver';
import { delayMethod } from '../../../test/helpers/delayMethod';
import { getDocumentText, listInlinePhotos } from '../../../test/helpers/readDocument';
import { advanceTime, pressButton, pressRadio } from '../../../test/userActions';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/time';
import { logError } from '../../utils/logError';
import { sumNumbers } from '../../utils/sumNumbers';

async function openSlowPreview(entries, delayMs = MS_PER_SECOND) {
  const { services } = await renderDiaryExport(entries);
  const readPhotoSpy = delayMethod(services.photoStorage, 'readPhotoBase64', delayMs);
  await pressButton('Preview');
  return readPhotoSpy;
}

describe('preparing', () => {
  it('shows the progress through the photos', async () => {
    await openSlowPreview(buildPhotoEntries(1, 5));

    await advanceTime(2 * MS_PER_SECOND);

    expect(screen.getByRole('progressbar', { name: 'Photo 3 of 5' })).toBeOnTheScreen();
  });

  it('returns to the options after three fast taps on Cancel', async () => {
    await openSlowPreview(buildPhotoEntries(1, 5));

    await pressButton('Cancel', { tapCount: 3 });

    expect(screen.getByRole('heading', { name: 'Export the diary' })).toBeOnTheScreen();
  });

  it('reads no more photos after Cancel', async () => {
    const readPhotoSpy = await openSlowPreview(buildPhotoEntries(1, 5));

    await pressButton('Cancel');
    await advanceTime(MS_PER_MINUTE);

    expect(readPhotoSpy).toHaveBeenCalledTimes(1);
  });

  it('does not log Cancel as a failure', async () => {
    await openSlowPreview(buildPhotoEntries(1, 5));

    await pressButton('Cancel');
    await advanceTime(MS_PER_MINUTE);

    expect(logError).not.toHaveBeenCalled();
  });

  it('reports a photo read that times out', async () => {
    await openSlowPreview(buildPhotoEntries(1, 1), MS_PER_HOUR);

    await advanceTime(30 * MS_PER_SECOND);

    expect(screen.getByText('The preview could not be made')).toBeOnTheScreen();
  });

  it('shows the preview on Try again after a timeout', async () => {
    const readPhotoSpy = await openSlowPreview(buildPhotoEntries(1, 1), MS_PER_HOUR);
    await advanceTime(30 * MS_PER_SECOND);
    readPhotoSpy.mockRestore();

    await pressButton('Try again');

    expect(listInlinePhotos(getPreviewHtml())).toEqual(['nora/0-0.jpg 1000x750']);
  });
});

describe('a photo that cannot be read', () => {
  async function openPreviewWithMissingFile() {
    const { services } = await renderDiaryExport(buildPhotoEntries(1, 2));
    await services.photoStorage.deleteFile('nora/0-0.jpg');
    await pressButton('Preview');
    return services;
  }

  it('becomes a placeholder', async () => {
    await openPreviewWithMissingFile();

    expect(getDocumentText(getPreviewHtml())).toContain('Photo missing');
  });

  it('is reported above the preview', async () => {
    await openPreviewWithMissingFile();

    expect(screen.getByText(/^1 photo could not be read/)).toBeOnTheScreen();
  });

  it('does not stop the export of the others', async () => {
    const { pdfExporter } = await openPreviewWithMissingFile();

    await pressButton('Share PDF');

    expect(listInlinePhotos(pdfExporter.listShared()[0].html)).toEqual(['nora/0-1.jpg 1000x750']);
  });

  it('is read again on Try again', async () => {
    const { services } = await renderDiaryExport(buildPhotoEntries(1, 2));
    jest.spyOn(services.photoStorage, 'readPhotoBase64').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Preview');

    await pressButton('Try again');

    expect(listInlinePhotos(getPreviewHtml())).toHaveLength(2);
  });
});

describe('photos that compress poorly', () => {
  /** A print copy has 340,000 characters in the first format. Resolves to the shared lengths. */
  async function shareDetailedPhotos(entries) {
    const { services } = await renderDiaryExport(entries);
    services.photoStorage.readPhotoBase64 = async (path, maxSidePx, quality) =>
      'A'.repeat(Math.round(0.4 * maxSidePx ** 2 * quality));
    await pressButton('Preview');
    await pressButton('Share PDF');
    const [{ html }] = services.pdfExporter.listShared();
    return [...html.matchAll(/jpeg;base64,(A*)/g)].map(([, base64]) => base64.length);
  }

  it('keeps their quality in a small part', async () => {
    const lengths = await shareDetailedPhotos(buildPhotoEntries(1, 2));

    expect(lengths).toEqual([340_000, 340_000]);
  });

  it('compresses 80 of them until Android can print the part', async () => {
    const lengths = await shareDetailedPhotos(buildPhotoEntries(8, 10));

    expect(lengths).toHaveLength(80);
    expect(sumNumbers(lengths)).toBeLessThanOrEqual(12_000_000);
  });
});

describe('parts', () => {
  it('reads and prints 1,000 photos in parts of at most 80', async () => {
    const { services } = await renderDiaryExport(buildPhotoEntries(100, 10));
    const readPhotoSpy = jest.spyOn(services.photoStorage, 'readPhotoBase64');
    const counts = [];

    for (const buttonName of ['Preview', ...Array(12).fill('Next part')]) {
      readPhotoSpy.mockClear();
      await pressButton(buttonName);
      await pressButton('Share PDF');
      const { html } = services.pdfExporter.listShared().at(-1);
      counts.push({ read: readPhotoSpy.mock.calls.length, printed: listInlinePhotos(html).length });
    }

    expect(counts).toEqual([
      ...Array(12).fill({ read: 80, printed: 80 }),
      { read: 40, printed: 40 },
    ]);
  });

  it('releases a part before the next has loaded', async () => {
    await openSlowPreview(buildPhotoEntries(9, 10));
    await advanceTime(80 * MS_PER_SECOND);
    const firstPreview = screen.getByLabelText('Preview of the PDF');

    await pressButton('Next part');

    expect(firstPreview).not.toBeOnTheScreen();
  });

  it('stops reading a part when the next is chosen', async () => {
    const readPhotoSpy = await openSlowPreview(buildPhotoEntries(9, 10));

    await pressButton('Next part');
    await advanceTime(MS_PER_MINUTE);

    expect(readPhotoSpy).toHaveBeenCalledTimes(11);
  });

  it('shares the part that was chosen from the list under its own file name', async () => {
    const { services } = await renderDiaryExport(buildPhotoEntries(17, 10));
    await pressButton('Preview');
    await pressButton(/^Part 1 of 3/);
    await pressRadio(/^Part 3 of 3/);

    await pressButton('Share PDF');

    expect(services.pdfExporter.listShared()).toMatchObject([
      { fileName: 'Diary Nora 2027-01-05 to 2027-01-05 Part 3 of 3.pdf' },
    ]);
  });

  it('has no part after the last', async () => {
    await renderDiaryExport(buildPhotoEntries(9, 10));
    await pressButton('Preview');

    await pressButton('Next part', { tapCount: 3 });

    expect(screen.getByRole('button', { name: 'Next part' })).toBeDisabled();
  });
});
