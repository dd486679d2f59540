/** Keeps the files that wait for their upload in memory. */
export function createFakePendingFiles() {
  const valuesById = new Map();

  return {
    async storeFile({ id }, pickedFile) {
      valuesById.set(id, pickedFile.formDataValue);
    },
    getFileUri: async ({ id }) => `file:///pending-files/${id}`,
    findFormDataValue: async ({ id }) => valuesById.get(id) ?? null,
    shareFile: async () => {},
    listFileIds: async () => [...valuesById.keys()],
    deleteFile: async (id) => valuesById.delete(id),
  };
}
