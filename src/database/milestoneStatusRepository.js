export async function listCelebratedMilestoneIds(database, childId) {
  const rows = await database.getAll(
    'SELECT milestoneId FROM milestoneStatuses WHERE childId = ? ORDER BY milestoneId',
    [childId],
  );
  return rows.map((row) => row.milestoneId);
}

/** Marks exactly `milestoneIds` as celebrated. Those already marked keep their `celebratedAt`. */
export function setCelebratedMilestones(database, { childId, milestoneIds, celebratedAt }) {
  const idsJson = JSON.stringify(milestoneIds);
  return database.runTransaction(async (transaction) => {
    await transaction.run(
      `DELETE FROM milestoneStatuses
       WHERE childId = ? AND milestoneId NOT IN (SELECT value FROM json_each(?))`,
      [childId, idsJson],
    );
    await transaction.run(
      `INSERT OR IGNORE INTO milestoneStatuses (childId, milestoneId, celebratedAt)
       SELECT ?, value, ? FROM json_each(?)`,
      [childId, celebratedAt, idsJson],
    );
  });
}
