import { choosePhotos, UNREADABLE_PHOTO } from '../browser/choosePhotos';
import { createJpegFile } from '../browser/drawJpeg';
import { expect, test } from '../browser/fixtures';

const JPEG_START_MARKER_LENGTH = 2;

/** An APP1 segment whose only EXIF tag is Orientation = 6: rotate 90 degrees clockwise. */
const ORIENTATION_6_SEGMENT = Buffer.from(
  [
    'ffe10022', // Marker and segment length
    '457869660000', // "Exif"
    '4d4d002a00000008', // Big-endian TIFF header
    '0001', // Tag count
    '011200030000000100060000', // Orientation, one SHORT, value 6
    '00000000', // No further directory
  ].join(''),
  'hex',
);

function insertExifSegment(file, exifSegment) {
  const buffer = Buffer.concat([
    file.buffer.subarray(0, JPEG_START_MARKER_LENGTH),
    exifSegment,
    file.buffer.subarray(JPEG_START_MARKER_LENGTH),
  ]);
  return { ...file, buffer };
}

async function startEntryWithPhoto(app, file) {
  await app.openDemo({ hasRecords: false });
  await app.pressTab('Diary');
  await app.pressButton('Write the first entry');
  await app.typeText('Title', 'Bath time');
  await choosePhotos(app, [file]);
}

async function saveEntry(app) {
  await app.pressButton('Save');
  await app.waitForButton('New entry');
}

async function reloadDiary(app) {
  await app.page.reload();
  await app.pressTab('Diary');
}

/** Opens the only photo of the entry in the viewer, and returns the size of its decoded file. */
async function readViewerPhotoSize(app) {
  await app.pressButton(/^Bath time/);
  await app.pressButton('Photo 1 of 1');
  return app.page.getByRole('img', { name: 'Photo 1 of 1' }).evaluate(async (image) => {
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  });
}

test('a saved photo is still there after a reload', async ({ app, page }) => {
  await startEntryWithPhoto(app, await createJpegFile(page, { width: 800, height: 600 }));
  await saveEntry(app);

  await reloadDiary(app);

  expect(await readViewerPhotoSize(app)).toEqual({ width: 800, height: 600 });
});

test('a photo in an unsaved draft is still there after a reload', async ({ app, page }) => {
  await startEntryWithPhoto(app, await createJpegFile(page, { width: 800, height: 600 }));

  await reloadDiary(app);
  await app.pressButton('Continue your draft');
  await saveEntry(app);

  expect(await readViewerPhotoSize(app)).toEqual({ width: 800, height: 600 });
});

test('4000×3000 with EXIF orientation 6 becomes 1536×2048', async ({ app, page }) => {
  const file = await createJpegFile(page, { width: 4000, height: 3000 });
  await startEntryWithPhoto(app, insertExifSegment(file, ORIENTATION_6_SEGMENT));

  await saveEntry(app);

  expect(await readViewerPhotoSize(app)).toEqual({ width: 1536, height: 2048 });
});

test('a file that is not an image gives a message and keeps the title', async ({ app, page }) => {
  await startEntryWithPhoto(app, UNREADABLE_PHOTO);

  await expect(page.getByText('One photo was not added.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Bath time');
});

test('the viewer moves from the tapped photo to the next one', async ({ app, page }) => {
  await app.openDemo();
  await app.pressTab('Diary');
  await app.pressButton('A real smile');
  await app.pressButton('Photo 2 of 3');
  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeInViewport({ ratio: 0.9 });

  await app.pressButton('Next photo');

  const nextPhoto = page.getByRole('img', { name: 'Photo 3 of 3' });
  await expect(nextPhoto).toBeInViewport({ ratio: 0.9 });
  await expect(nextPhoto).toBeVisible();
});
