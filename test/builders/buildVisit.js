import { buildVisits, findVisitItem } from '../../src/domain/visits';
import { buildCheckupRecord } from './buildCheckupRecord';
import { buildChild } from './buildChild';

/** `fieldsById` maps check-up ids to the fields that differ from an open, empty record. */
export function buildCheckupRecords(fieldsById = {}) {
  return Object.entries(fieldsById).map(([checkupId, fields]) =>
    buildCheckupRecord({ checkupId, ...fields }),
  );
}

/** The visits of the default child: 6 weeks on 2026-12-11, 3 months on 2027-01-29. */
export function buildDefaultVisits(fieldsById) {
  return buildVisits(buildChild(), buildCheckupRecords(fieldsById));
}

/** Returns `{ visit, item }` for the default child. */
export function buildVisitItem(checkupId, fieldsById) {
  return findVisitItem(buildDefaultVisits(fieldsById), checkupId);
}
