import { screen } from '@testing-library/react-native';

import { renderLogApp } from '../drivers/logDriver';
import { pickDate, pickTime, pressButton } from '../userActions';

const ERROR_MESSAGE = 'Choose a wake-up time after the sleep began.';

it('blocks a sleep whose end time is before its start time', async () => {
  const { listSleeps } = await renderLogApp({ segment: 'Sleep' });
  await pressButton('Add a sleep');
  await pickTime('Fell asleep, time', '10:00');
  await pickTime('Woke up, time', '09:00');

  await pressButton('Save sleep');

  expect(screen.getByRole('alert')).toHaveTextContent(ERROR_MESSAGE);
  expect(await listSleeps()).toEqual([]);
});

it('blocks a sleep whose end date is before its start date', async () => {
  const { listSleeps } = await renderLogApp({ segment: 'Sleep' });
  await pressButton('Add a sleep');
  await pickDate('Woke up, date', '2027-01-07');

  await pressButton('Save sleep');

  expect(screen.getByRole('alert')).toHaveTextContent(ERROR_MESSAGE);
  expect(await listSleeps()).toEqual([]);
});
