import { screen } from '@testing-library/react-native';

import { buildDiaryEntry } from '../../../test/builders/buildDiaryEntry';
import {
  buildPhotoEntries,
  getPreviewHtml,
  renderDiaryExport,
} from '../../../test/drivers/pdfDriver';
import { getDocumentText, listInlinePhotos } from '../../../test/helpers/readDocument';
import {
  advanceTime,
  pickDate,
  pressButton,
  pressRadio,
  pressSwitch,
} from '../../../test/userActions';
import { MS_PER_MINUTE } from '../../constants/time';

const ENTRIES = ['2027-01-05', '2026-12-01', '2026-11-30', '2026-11-01', '2026-10-31'].map((date) =>
  buildDiaryEntry({ id: date, date, title: `Title-${date}` }),
);
const SIBLING_ENTRY = buildDiaryEntry({ childId: 'emil', title: 'Title-Emil' });

async function chooseDates(startDate, endDate) {
  await pressRadio('Choose dates');
  await pickDate('From', startDate);
  await pickDate('To', endDate);
}

async function chooseSibling() {
  await pressButton('Nora, Choose another child');
  await pressRadio('Emil');
}

async function listPreviewTitles() {
  await pressButton('Preview');
  return getDocumentText(getPreviewHtml()).match(/Title-\S+/g);
}

describe('period', () => {
  it.each([
    ['Everything, 30 Oct 2026 – 8 Jan 2027, 5 entries', true],
    ['This year, 1 Jan – 8 Jan, 1 entry', false],
  ])('offers %j with checked %s', async (name, checked) => {
    await renderDiaryExport([...ENTRIES, SIBLING_ENTRY]);

    expect(screen.getByRole('radio', { name, checked })).toBeOnTheScreen();
  });

  it('exports the chosen preset', async () => {
    await renderDiaryExport(ENTRIES);

    await pressRadio(/^This year/);

    expect(await listPreviewTitles()).toEqual(['Title-2027-01-05']);
  });

  it('exports both ends of chosen dates, oldest first', async () => {
    await renderDiaryExport(ENTRIES);

    await chooseDates('2026-11-01', '2026-11-30');

    expect(await listPreviewTitles()).toEqual(['Title-2026-11-01', 'Title-2026-11-30']);
  });

  it('keeps the chosen dates after a return from the preview', async () => {
    await renderDiaryExport(ENTRIES);
    await chooseDates('2026-11-01', '2026-11-30');
    await pressButton('Preview');

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'From: 1 Nov 2026' })).toBeOnTheScreen();
  });

  it('says that a range is empty', async () => {
    await renderDiaryExport(ENTRIES);

    await chooseDates('2026-11-02', '2026-11-29');

    expect(screen.getByText('No entries in this period')).toBeOnTheScreen();
  });

  it('does not export an empty range', async () => {
    await renderDiaryExport(ENTRIES);

    await chooseDates('2026-11-02', '2026-11-29');

    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('extends to the new day at midnight', async () => {
    await renderDiaryExport(ENTRIES, { now: '2027-01-08T23:59' });

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByRole('radio', { name: /^This year, 1 Jan – 9 Jan/ })).toBeOnTheScreen();
  });

  it('still exports every entry when the clock has been set back', async () => {
    await renderDiaryExport(ENTRIES, { now: '2026-11-15T12:00' });

    expect(await listPreviewTitles()).toHaveLength(5);
  });
});

describe('child', () => {
  it('exports only the entries of the chosen child', async () => {
    await renderDiaryExport([...ENTRIES, SIBLING_ENTRY]);

    await chooseSibling();

    expect(await listPreviewTitles()).toEqual(['Title-Emil']);
  });

  it('offers to write an entry for a child who has none', async () => {
    await renderDiaryExport(ENTRIES);

    await chooseSibling();

    expect(screen.getByRole('button', { name: 'Write an entry' })).toBeOnTheScreen();
  });

  it('loads the entries on Try again after a failed read', async () => {
    const { failDatabaseReads } = await renderDiaryExport([...ENTRIES, SIBLING_ENTRY]);
    const restoreReads = failDatabaseReads();
    await chooseSibling();
    restoreReads();

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: /^Everything.*1 entry$/ })).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('gives the part count before the preview', async () => {
    await renderDiaryExport(buildPhotoEntries(9, 9));

    expect(screen.getByText('9 entries · 81 photos · 2 parts')).toBeOnTheScreen();
  });

  it('needs no parts with one photo for each entry', async () => {
    await renderDiaryExport(buildPhotoEntries(9, 9));

    await pressSwitch('One photo for each entry');

    expect(screen.getByText('9 entries · 9 photos')).toBeOnTheScreen();
  });

  it('exports the cover photos with one photo for each entry', async () => {
    await renderDiaryExport(buildPhotoEntries(2, 3));
    await pressSwitch('One photo for each entry');

    await pressButton('Preview');

    expect(listInlinePhotos(getPreviewHtml())).toEqual([
      'nora/0-0.jpg 1000x750',
      'nora/1-0.jpg 1000x750',
    ]);
  });
});
