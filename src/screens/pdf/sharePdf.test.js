import { screen } from '@testing-library/react-native';

import { buildDiaryEntry } from '../../../test/builders/buildDiaryEntry';
import { getPreviewHtml, renderDiaryExport } from '../../../test/drivers/pdfDriver';
import { delayMethod } from '../../../test/helpers/delayMethod';
import { advanceTime, pressButton } from '../../../test/userActions';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../../constants/time';
import { logError } from '../../utils/logError';

const PRINT_DURATION_MS = 10 * MS_PER_SECOND;
const PRINT_TIMEOUT_MS = 2 * MS_PER_MINUTE;
const DARK_SURFACE_DECLARATION = '--surface: #262B42';

async function openPreview(appOptions) {
  const { services } = await renderDiaryExport([buildDiaryEntry()], appOptions);
  await pressButton('Preview');
  return services.pdfExporter;
}

async function startSlowPrint(durationMs = PRINT_DURATION_MS) {
  const pdfExporter = await openPreview();
  delayMethod(pdfExporter, 'createPdf', durationMs);
  await pressButton('Share PDF');
  return pdfExporter;
}

// A print job that is still pending would hold the print mutex in the next test.
afterEach(() => advanceTime(PRINT_TIMEOUT_MS));

it('shares one file after three fast taps', async () => {
  const pdfExporter = await openPreview();

  await pressButton('Share PDF', { tapCount: 3 });

  expect(pdfExporter.listShared()).toMatchObject([
    { fileName: 'Diary Nora 2026-10-30 to 2027-01-08.pdf' },
  ]);
});

it('ignores taps while the share sheet is open', async () => {
  const shareSpy = delayMethod(await openPreview(), 'sharePdf', MS_PER_MINUTE);
  await pressButton('Share PDF');

  await pressButton('Share PDF');

  expect(shareSpy).toHaveBeenCalledTimes(1);
});

it('does not time out while the share sheet is open', async () => {
  delayMethod(await openPreview(), 'sharePdf', MS_PER_HOUR);
  await pressButton('Share PDF');

  await advanceTime(PRINT_TIMEOUT_MS);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('can share again once the share sheet has closed', async () => {
  const pdfExporter = await openPreview();
  await pressButton('Share PDF');

  await pressButton('Share PDF');

  expect(pdfExporter.listShared()).toHaveLength(2);
});

describe('in the dark theme', () => {
  it('previews in the dark colours', async () => {
    await openPreview({ settings: { theme: 'dark' } });

    expect(getPreviewHtml()).toContain(DARK_SURFACE_DECLARATION);
  });

  it('prints without the dark colours', async () => {
    const pdfExporter = await openPreview({ settings: { theme: 'dark' } });

    await pressButton('Share PDF');

    expect(pdfExporter.listShared()[0].html).not.toContain(DARK_SURFACE_DECLARATION);
  });
});

describe('cancelling', () => {
  it.each(['Cancel', 'Back'])('opens no share sheet after %s', async (buttonName) => {
    const pdfExporter = await startSlowPrint();

    await pressButton(buttonName);
    await advanceTime(PRINT_DURATION_MS);

    expect(pdfExporter.listShared()).toEqual([]);
  });

  it('starts no second print job while a cancelled one runs', async () => {
    const pdfExporter = await startSlowPrint();
    await pressButton('Cancel');

    await pressButton('Share PDF');

    expect(pdfExporter.createPdf).toHaveBeenCalledTimes(1);
  });

  it('shares once when a cancelled job is followed by a new one', async () => {
    const pdfExporter = await startSlowPrint();
    await pressButton('Cancel');

    await pressButton('Share PDF');
    await advanceTime(2 * PRINT_DURATION_MS);

    expect(pdfExporter.listShared()).toHaveLength(1);
  });

  it('never starts a job that was cancelled while it waited', async () => {
    const pdfExporter = await startSlowPrint();
    await pressButton('Cancel');
    await pressButton('Share PDF');

    await pressButton('Cancel');
    await advanceTime(2 * PRINT_DURATION_MS);

    expect(pdfExporter.createPdf).toHaveBeenCalledTimes(1);
  });
});

describe('failure', () => {
  it.each(['createPdf', 'sharePdf'])(
    'shows a retry message when %s rejects',
    async (methodName) => {
      jest.spyOn(await openPreview(), methodName).mockRejectedValue(new Error('ENOSPC'));

      await pressButton('Share PDF');

      expect(screen.getByRole('alert')).toHaveTextContent(/^The PDF could not be shared/);
    },
  );

  it('keeps the file name out of the log', async () => {
    const error = Object.assign(new Error('Cannot move Diary Nora.pdf'), { code: 'ERR_MOVE' });
    jest.spyOn(await openPreview(), 'createPdf').mockRejectedValue(error);

    await pressButton('Share PDF');

    expect(logError.mock.calls).toEqual([['sharePdf', 'ERR_MOVE']]);
  });

  it('shares on Try again after a timeout', async () => {
    const pdfExporter = await startSlowPrint(MS_PER_HOUR);
    await advanceTime(PRINT_TIMEOUT_MS);
    pdfExporter.createPdf.mockRestore();

    await pressButton('Try again');

    expect(pdfExporter.listShared()).toHaveLength(1);
  });
});
