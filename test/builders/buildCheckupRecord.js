import { EMPTY_CHECKUP_RECORD } from '../../src/domain/visits';

/**
 * The default is the open 3-month visit of the default child, due on 2027-01-29.
 * `appointmentAt` is a local date-time string or epoch milliseconds.
 */
export function buildCheckupRecord({ appointmentAt, ...overrides } = {}) {
  return {
    ...EMPTY_CHECKUP_RECORD,
    childId: 'nora',
    checkupId: 'visit-3-months',
    appointmentAt: appointmentAt ? new Date(appointmentAt).getTime() : null,
    ...overrides,
  };
}
