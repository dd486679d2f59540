/** Keeps the content of attachments in memory. */
export function createFakePendingFiles() {
  const valuesById = new Map();

  return {
    async storeFile({ id }, pickedFile) {
      valuesById.set(id, pickedFile.formDataValue);
    },
    async storeDownload({ id }, { url }) {
      valuesById.set(id, url);
    },
    hasFile: async ({ id }) => valuesById.has(id),
    getFileUri: async ({ id }) => `file:///pending-files/${id}`,
    findFormDataValue: async ({ id }) => valuesById.get(id) ?? null,
    async shareFile({ id }) {
      if (!valuesById.has(id)) {
        throw new Error(`File "${id}" does not exist`);
      }
    },
    listFileIds: async () => [...valuesById.keys()],
    deleteFile: async (id) => valuesById.delete(id),
  };
}
