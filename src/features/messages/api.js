/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['MessageRequest']} message
 * @returns {Promise<Schemas['Message']>}
 */
export function sendMessage(api, message) {
  return api.post('/messages', message);
}

export function retryMessage(api, messageId) {
  return api.post(`/messages/${messageId}/retry`);
}

/** @returns {Promise<Schemas['Attachment']>} */
export function uploadAttachment(api, file) {
  return api.uploadForm('/attachments', { file: file.formDataValue });
}

/** @param {Schemas['Attachment']} attachment */
export function downloadAttachment(api, { id, fileName, contentType }, saveFile) {
  return api.downloadFile(`/attachments/${id}`, {}, (request) =>
    saveFile({ ...request, fileName, mimeType: contentType }),
  );
}

/** @returns {Promise<Schemas['MailSettings']>} */
export function fetchMailSettings(api) {
  return api.get('/mail-settings');
}

/** @param {Schemas['MailSettingsUpdate']} changes */
export function updateMailSettings(api, changes) {
  return api.patch('/mail-settings', changes);
}

export function replaceLoggingAddress(api) {
  return api.post('/mail-settings/logging-address');
}
