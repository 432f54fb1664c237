import { screen } from '@testing-library/react-native';

import { buildChild, buildSibling } from '../builders/buildChild';
import { renderApp } from '../renderApp';
import { seedFamilyRecords } from '../seeds/seedChildRecords';
import { pressTab, switchChild } from '../userActions';

describe.each([
  [['Timeline'], /10 weeks, 0 days/, /3 years, 3 months/],
  [['Log', 'Sleep'], /Sleep of Nora/, /Sleep of Emil/],
  [['Log', 'Food'], /Feed of Nora/, /Feed of Emil/],
  [['Log', 'Growth'], /5\.35 kg/, /14\.85 kg/],
  [['Diary'], /(Entry|Draft) of Nora/, /(Entry|Draft) of Emil/],
])('%j', (tabNames, noraText, emilText) => {
  function getVisibleChildren() {
    return {
      nora: screen.queryAllByText(noraText).length > 0,
      emil: screen.queryAllByText(emilText).length > 0,
    };
  }

  beforeEach(async () => {
    await renderApp({
      children: [buildChild(), buildSibling()],
      seed: seedFamilyRecords,
    });
    for (const tabName of tabNames) {
      await pressTab(tabName);
    }
    await switchChild('Emil');
  });

  it('shows only the records of the second child after a switch', () => {
    expect(getVisibleChildren()).toEqual({ nora: false, emil: true });
  });

  it('shows only the records of the first child after switching back', async () => {
    await switchChild('Nora');

    expect(getVisibleChildren()).toEqual({ nora: true, emil: false });
  });
});
