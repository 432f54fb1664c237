import { choosePhotos, UNREADABLE_PHOTO } from '../browser/choosePhotos';
import { test } from '../browser/fixtures';

const PICTURE_PATHS = ['bath', 'smile', 'teddy', 'moon', 'pram'].map(
  (name) => `dev/demo/pictures/${name}.png`,
);

async function openDiary(app, demoOptions = { hasRecords: true }) {
  await app.openDemo(demoOptions);
  await app.pressTab(app.t('tabs.diary'));
  const addLabel = app.t(demoOptions.hasRecords ? 'diary.newEntry' : 'diary.emptyAction');
  await app.waitForButton(addLabel);
}

test('diary, entry and photo viewer', async ({ app, captureScreen }) => {
  await openDiary(app);
  await captureScreen('diary');
  await captureScreen('diary-full', { isFullHeight: true });
  await app.pressButton(app.t('diary.photoCount', { count: 3 }));
  await captureScreen('diary-entry');
  await app.pressButton(app.t('common.delete'));
  await captureScreen('diary-entry-delete');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('diary.photoPosition', { number: 3, total: 3 }));
  await captureScreen('diary-photo-viewer');
});

test('diary with missing photo files', async ({ app, page, captureScreen }) => {
  await app.openDemo();
  await page.evaluate(() => globalThis.demoServices.photoStorage.deleteAll());
  await openDiary(app);
  await captureScreen('diary-missing-photos');
  await app.pressButton(app.t('diary.photoCount', { count: 3 }));
  await captureScreen('diary-entry-missing-photos');
});

test('diary search and linked entries', async ({ app, page, captureScreen }) => {
  await openDiary(app);
  await app.pressButton(app.t('diary.search'));
  await app.typeText(app.t('diary.search'), 'EMIL');
  await captureScreen('diary-search');
  await app.typeText(app.t('diary.search'), 'blåbær');
  await captureScreen('diary-search-empty');
  await app.pressTab(app.t('tabs.timeline'));
  await app.pressButton(app.t('timeline.currentLink', { title: '' }));
  await page.getByText(app.t('milestone.signs')).scrollIntoViewIfNeeded();
  await captureScreen('diary-linked-entries');
});

test('diary form and draft', async ({ app, captureScreen }) => {
  await openDiary(app, { hasRecords: false });
  await captureScreen('diary-empty');
  await app.pressButton(app.t('diary.emptyAction'));
  await app.waitForButton(app.t('diary.choosePhotos'));
  await captureScreen('diary-form');
  await app.pressButton(app.t('common.save'));
  await captureScreen('diary-form-invalid');
  await app.pressButton(`${app.t('diary.milestone')}:`);
  await captureScreen('diary-form-milestone');
  await app.pressControl('radio', `${app.t('timeline.states.current')} ·`);
  await app.typeText(app.t('diary.title'), { en: 'Bath time', nb: 'Badetid' }[app.language]);
  await choosePhotos(app, PICTURE_PATHS);
  await captureScreen('diary-form-photos', { isFullHeight: true });
  await app.pressButton(app.t('diary.photoPosition', { number: 2, total: 5 }));
  await captureScreen('diary-form-photo-menu');
  await app.pressButton(app.t('diary.removePhoto'));
  await captureScreen('diary-form-photo-removal');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('common.back'));
  await captureScreen('diary-form-leave');
  await app.pressButton(app.t('discard.keepDraft'));
  await app.waitForButton(app.t('diary.continueDraft'));
  await captureScreen('diary-draft');
  await app.pressButton(app.t('diary.continueDraft'));
  await app.pressButton(app.t('common.save'));
  await app.waitForButton(app.t('diary.newEntry'));
  await captureScreen('diary-saved');
});

test('diary form with too much text and an unreadable photo', async ({ app, captureScreen }) => {
  await openDiary(app, { hasRecords: false });
  await app.pressButton(app.t('diary.emptyAction'));
  await app.typeText(app.t('diary.body'), 'Ba ba ba. '.repeat(502));
  await choosePhotos(app, [UNREADABLE_PHOTO]);
  await app.pressButton(app.t('common.save'));
  await captureScreen('diary-form-errors', { isFullHeight: true });
});
