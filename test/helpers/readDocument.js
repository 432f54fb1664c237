const CHARACTERS_BY_ENTITY = {
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#39;': "'",
  '&amp;': '&',
};

/** Returns the text of the body of `html`, with each tag and run of white space as one space. */
export function getDocumentText(html) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/&[^;]*;/g, (entity) => CHARACTERS_BY_ENTITY[entity])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the text of each level 2 heading. */
export function listSectionHeadings(html) {
  return [...html.matchAll(/<h2[^>]*>([^<]*)/g)].map(([, text]) => text);
}

/** Returns each inlined photo as the fake photo storage encodes it: "nora/photo-1.jpg 1000x750". */
export function listInlinePhotos(html) {
  return [...html.matchAll(/data:image\/jpeg;base64,([^"]*)/g)].map(([, base64]) => atob(base64));
}
