import { useEffect, useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { printDocument } from '../pdf/printDocument';
import { logError } from '../utils/logError';

/**
 * `sharePdf` prints `pdfDocument` and opens the share sheet, unless `cancelPrinting` is called or
 * the component unmounts first. `status` is 'idle', 'printing', 'sharing' or 'failed'.
 */
export function useSharePdf(pdfDocument) {
  const { pdfExporter } = useServices();
  const [status, setStatus] = useState('idle');
  // Set while a job runs. Only a ref stops a second tap in the same frame.
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function endJob(newStatus) {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setStatus(newStatus);
  }

  async function sharePdf() {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus('printing');
    try {
      const uri = await printDocument(pdfExporter, pdfDocument, signal);
      if (!signal.aborted) {
        setStatus('sharing');
        await pdfExporter.sharePdf(uri);
        endJob('idle');
      }
    } catch (error) {
      // A native error message can contain the file name, and with it the child's name.
      logError('sharePdf', error.code ?? error.name);
      if (!signal.aborted) {
        endJob('failed');
      }
    }
  }

  return { status, sharePdf, cancelPrinting: () => endJob('idle') };
}
