import { buildVisits, findVisitItem } from '../../domain/visits';
import { useChild } from '../../hooks/useChildren';
import { useGetCheckupRecordsQuery } from '../../store/checkupEndpoints';
import { QueryScreen } from '../QueryScreen';

/** Loads one item for a stack screen, then renders `children({ child, visit, item })`. */
export function VisitItemLoader({ childId, checkupId, title, children }) {
  const child = useChild(childId);
  const recordsQuery = useGetCheckupRecordsQuery(childId);

  return (
    <QueryScreen query={recordsQuery} title={title}>
      {(records) => children({ child, ...findVisitItem(buildVisits(child, records), checkupId) })}
    </QueryScreen>
  );
}
