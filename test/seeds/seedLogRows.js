import { upsertFeedLog } from '../../src/database/feedLogRepository';
import { upsertSleepLog } from '../../src/database/sleepLogRepository';
import { buildFeedLog } from '../builders/buildFeedLog';
import { buildSleepLog } from '../builders/buildSleepLog';

/** Each item of `sleeps` and `feeds` is the argument of `buildSleepLog` or `buildFeedLog`. */
export async function seedLogRows(database, { sleeps = [], feeds = [] }) {
  for (const sleep of sleeps) {
    await upsertSleepLog(database, buildSleepLog(sleep));
  }
  for (const feed of feeds) {
    await upsertFeedLog(database, buildFeedLog(feed));
  }
}
