import { useRef, useState } from 'react';
import { generateId } from '../utils/ids';
import { useRecordEdits } from './syncHooks';

/**
 * Saves the record of a form that can stay open after a save, so only its first save creates one.
 * @param {object} options
 * @param {object} options.form The result of useForm.
 * @param {object} [options.record] The record as it was when the form opened.
 * @param {object} options.localValues See recordEdits.js.
 */
export function useDraftRecord(entity, { form, record, localValues }) {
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

  /** Saves `values`, then returns the result of `submitRecord()`, which can fail or be cancelled. */
  async function submitDraft(values, submitRecord) {
    const formValues = form.getValues();
    await saveDraft(values);
    try {
      return await submitRecord();
    } finally {
      // The values are stored, so closing the form must not warn about unsaved input.
      form.reset(formValues, { keepValues: true });
    }
  }

  return { recordId, saveDraft, submitDraft };
}
