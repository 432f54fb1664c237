import { format } from 'date-fns/format';

import { buildChild } from '../builders/buildChild';
import { renderApp } from '../renderApp';
import { seedLogRows } from '../seeds/seedLogRows';
import { pressTab } from '../userActions';

function formatInstant(instant) {
  return instant && format(instant, "yyyy-MM-dd'T'HH:mm");
}

/**
 * `renderApp` with the logs `sleeps` and `feeds` (see `seedLogRows`), on the Log tab's `segment` if
 * given. `listSleeps` and `listFeeds` return the stored rows, with instants as local date-times.
 */
export async function renderLogApp({ sleeps, feeds, segment, ...options } = {}) {
  const app = await renderApp({
    children: [buildChild()],
    seed: ({ database }) => seedLogRows(database, { sleeps, feeds }),
    ...options,
  });
  if (segment) {
    await pressTab('Log');
    await pressTab(segment);
  }

  async function listRows(tableName) {
    const rows = await app.database.getAll(`SELECT * FROM ${tableName} ORDER BY start, id`);
    return rows.map((row) => ({
      ...row,
      start: formatInstant(row.start),
      end: formatInstant(row.end),
    }));
  }

  return { ...app, listSleeps: () => listRows('sleepLogs'), listFeeds: () => listRows('feedLogs') };
}
