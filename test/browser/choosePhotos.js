export const UNREADABLE_PHOTO = {
  name: 'unreadable.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a JPEG'),
};

/** Adds `files` in the open diary form, and resolves when they have been imported. */
export async function choosePhotos(app, files) {
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('diary.choosePhotos'));
  await (await fileChooserPromise).setFiles(files);
  await app.page.getByRole('button', { name: app.t('common.save'), exact: true }).waitFor();
}
