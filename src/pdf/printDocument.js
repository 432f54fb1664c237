import { Mutex } from 'async-mutex';
import pTimeout from 'p-timeout';

import { MS_PER_MINUTE } from '../constants/time';

/** If the renderer's process is killed, the native call never settles. */
const PRINT_TIMEOUT_MS = 2 * MS_PER_MINUTE;

// A native print job cannot be cancelled, so an abandoned one holds its memory until it ends.
const printMutex = new Mutex();

/** Resolves to the URI of the PDF, or to null if `signal` aborted while an earlier job ran. */
export function printDocument(pdfExporter, { html, fileName }, signal) {
  return printMutex.runExclusive(() =>
    signal.aborted
      ? null
      : pTimeout(pdfExporter.createPdf(html, fileName), { milliseconds: PRINT_TIMEOUT_MS }),
  );
}
