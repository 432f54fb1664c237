/** An allow list: besides path separators, Android rejects [ ] ^ | and non-ASCII spaces. */
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu;

/** Joins the words of the non-empty `labels` into a PDF file name. At least one must have a word. */
export function createFileName(labels) {
  const words = labels.filter(Boolean).join(' ').normalize('NFC').match(WORD_PATTERN);
  return `${words.join(' ')}.pdf`;
}
