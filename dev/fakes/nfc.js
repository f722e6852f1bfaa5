export function createFakeNfc() {
  let status = 'ready';
  let tagListener = null;

  return {
    isOffered: true,
    getStatus: async () => status,
    async startReading(onTag) {
      tagListener = onTag;
    },
    async stopReading() {
      tagListener = null;
    },
    /** Acts as a user who turns NFC on there. */
    async openSettings() {
      status = 'ready';
    },

    // Controls for tests and the dev panel.
    setStatus(nextStatus) {
      status = nextStatus;
    },
    getIsReading: () => tagListener !== null,
    emitTag: (tagId) => tagListener?.(tagId),
  };
}
