import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../builders/buildChild';
import { renderLogApp } from '../drivers/logDriver';
import { suspendNextCall } from '../helpers/suspendNextCall';
import { seedFamilyRecords } from '../seeds/seedChildRecords';
import { pressButton, pressCheckbox, pressTab, switchChild } from '../userActions';

const CHILDREN = [buildChild(), buildSibling()];

async function suspendDatabase({ services }, methodName) {
  return suspendNextCall(await services.openDatabase(), methodName);
}

it.each([
  [['Log', 'Sleep'], /Sleep of/, /Emil/],
  [['Log', 'Food'], /Feed of/, /Emil/],
  [['Log', 'Growth'], /kg$/, /^14\.85/],
  [['Diary'], /Entry of/, /Emil/],
])(
  'a child switch while %j loads shows only the new child',
  async (tabLabels, recordPattern, expectedPattern) => {
    const app = await renderLogApp({ children: CHILDREN, seed: seedFamilyRecords });
    const resumeDatabase = await suspendDatabase(app, 'getAllAsync');
    for (const tabLabel of tabLabels) {
      await pressTab(tabLabel);
    }

    await switchChild('Emil');
    await resumeDatabase();

    for (const record of screen.getAllByText(recordPattern)) {
      expect(record).toHaveTextContent(expectedPattern);
    }
  },
);

it('a child switch during a write keeps each timer with its own child', async () => {
  const app = await renderLogApp({ children: CHILDREN });
  await switchChild('Emil');
  const resumeDatabase = await suspendDatabase(app, 'runAsync');
  await pressButton(/^Start sleep timer/);

  await switchChild('Nora');
  await pressButton(/^Start sleep timer/);
  await resumeDatabase();

  expect(await app.listSleeps()).toMatchObject([{ childId: 'emil' }, { childId: 'nora' }]);
});

it('a dose that is ticked while another is being saved keeps both ticks', async () => {
  const app = await renderLogApp();
  await pressTab('Health');
  const resumeDatabase = await suspendDatabase(app, 'runAsync');
  await pressCheckbox('Rotavirus, dose 2');

  await pressCheckbox('Six-in-one, dose 1');
  await resumeDatabase();

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});
