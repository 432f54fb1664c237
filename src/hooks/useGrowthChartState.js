import { useMemo, useState } from 'react';

import { findAgeRange, getDefaultAgeRange, listAgeRanges } from '../charts/growthAgeRanges';
import { listMeasurements } from '../domain/growthMeasurements';
import { useToday } from './useToday';

/** Returns the id of the entry that was created last, whatever its date. */
function getNewestEntryId(entries) {
  const maxCreatedAt = Math.max(...entries.map((entry) => entry.createdAt));
  return entries.find((entry) => entry.createdAt === maxCreatedAt)?.id;
}

/**
 * The measure, age range and point that the chart screen shows. Until the user chooses, the range
 * fits the child's age. Without a selection inside the range, its latest point is selected.
 */
export function useGrowthChartState({ child, entries, initialMeasure = 'weight', initialEntryId }) {
  const today = useToday();
  const [measure, setMeasure] = useState(initialMeasure);
  const [ageRangeId, setAgeRangeId] = useState(null);
  const newestEntryId = getNewestEntryId(entries);
  const [selection, setSelection] = useState({ entryId: initialEntryId, newestEntryId });
  // An entry that was added after the selection replaces it.
  const selectedEntryId =
    selection.newestEntryId === newestEntryId ? selection.entryId : newestEntryId;

  const measurements = useMemo(
    () => listMeasurements(child, entries, measure),
    [child, entries, measure],
  );
  const ageRanges = listAgeRanges(child, entries);
  const ageRange =
    ageRanges.find(({ id }) => id === ageRangeId) ?? getDefaultAgeRange(child, entries, today);
  const visibleMeasurements = measurements.filter(({ ageDays }) => ageDays <= ageRange.endAgeDays);
  const selectedMeasurement =
    visibleMeasurements.find(({ entryId }) => entryId === selectedEntryId) ??
    visibleMeasurements.at(-1);

  function selectMeasurement({ entryId, ageDays }) {
    setSelection({ entryId, newestEntryId });
    if (ageDays > ageRange.endAgeDays) {
      setAgeRangeId(findAgeRange(ageRanges, ageDays).id);
    }
  }

  return {
    measure,
    measurements,
    visibleMeasurements,
    selectedMeasurement,
    ageRanges,
    ageRange,
    setMeasure,
    setAgeRangeId,
    selectMeasurement,
  };
}
