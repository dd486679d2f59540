import { useRef, useState } from 'react';
import { generateId } from '../utils/ids';
import { useRecordEdits, useWorkspaceSync } from './syncHooks';

/**
 * Saves the record of a form that can stay open after a save, so only its first save creates one.
 * @param {object} options
 * @param {object} options.form The result of useForm.
 * @param {object} [options.record] The record as it was when the form opened.
 * @param {object} options.localValues See recordEdits.js.
 * @param {(record: object) => object} options.getFormValues
 */
export function useDraftRecord(entity, { form, record, localValues, getFormValues }) {
  const { getRecordView, requestSync } = useWorkspaceSync();
  const { createRecord, updateRecord } = useRecordEdits();
  const [recordId] = useState(() => record?.id ?? generateId());
  const savedRecordRef = useRef(record);

  async function saveDraft(values) {
    const savedRecord = savedRecordRef.current;
    await (savedRecord
      ? updateRecord(entity, savedRecord, values)
      : createRecord(entity, { id: recordId, ...values }, { localValues }));
    savedRecordRef.current = { ...savedRecord, id: recordId, ...values };
  }

  /** Shows a colleague's changes, which the server has merged with the saved ones. */
  async function loadCurrentRecord() {
    await requestSync();
    const currentRecord = getRecordView(entity).getRecord(recordId);
    if (currentRecord) {
      savedRecordRef.current = currentRecord;
      form.reset({ ...form.getValues(), ...getFormValues(currentRecord) });
    }
  }

  /** Saves `values`, then returns the result of `submitRecord()`, which can fail or be cancelled. */
  async function submitDraft(values, submitRecord) {
    const formValues = form.getValues();
    await saveDraft(values);
    // The values are stored, so closing the form must not warn about unsaved input.
    form.reset(formValues, { keepValues: true });

    try {
      return await submitRecord();
    } catch (error) {
      if (error.code === 'VERSION_OUTDATED') {
        await loadCurrentRecord();
      }
      throw error;
    }
  }

  return { recordId, saveDraft, submitDraft };
}
