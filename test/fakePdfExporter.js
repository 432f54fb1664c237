/** Above this length, Android prints a blank page. */
const MAX_HTML_BYTE_LENGTH = 15_500_000;

/** An export is `{ uri, fileName, html }`. */
export function createFakePdfExporter() {
  const exportsByUri = new Map();
  const sharedExports = [];

  return {
    async createPdf(html, fileName) {
      if (!html.includes('</head>') || /@page\s*\{[^]*<\/head>/.test(html)) {
        throw new Error('html must have a head element without an @page rule');
      }
      if (Buffer.byteLength(html) > MAX_HTML_BYTE_LENGTH) {
        throw new Error(`html exceeds ${MAX_HTML_BYTE_LENGTH} bytes`);
      }
      // Android parses the file's URI with java.net.URI, which rejects [ ] ^ and |.
      if (!/^[^/[\]^|]+\.pdf$/.test(fileName)) {
        throw new Error(`fileName is not a valid PDF file name: ${fileName}`);
      }
      const uri = `file:///cache/Print/${encodeURIComponent(fileName)}`;
      exportsByUri.set(uri, { uri, fileName, html });
      return uri;
    },

    async sharePdf(uri) {
      if (!exportsByUri.has(uri)) {
        throw new Error(`No file exists at uri ${uri}`);
      }
      sharedExports.push(exportsByUri.get(uri));
    },

    deleteExports: async () => exportsByUri.clear(),

    /** Test only. Returns the exports that are still in the cache. */
    listExports: () => [...exportsByUri.values()],

    /** Test only. Returns every export that reached the share sheet, in order. */
    listShared: () => [...sharedExports],
  };
}
