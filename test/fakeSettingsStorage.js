export function createFakeSettingsStorage() {
  let storedText = null;

  return {
    read: async () => storedText,

    async write(text) {
      if (typeof text !== 'string') {
        throw new TypeError(`text must be a string, received ${typeof text}`);
      }
      storedText = text;
    },

    async clear() {
      storedText = null;
    },
  };
}
