import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { getErrorMessage } from '../../i18n/errorMessages';

/**
 * Validates the form, then runs `onSubmit(values)` once at a time and keeps its failure.
 * @param {Record<string, string>} [fieldsByErrorCode] Shows those failures beside a field.
 */
export function useFormSubmit(form, onSubmit, fieldsByErrorCode = {}) {
  const { isSubmitting, errors } = useFormState({ control: form.control });
  const isSavingRef = useRef(false);

  async function saveValues(values) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;

    try {
      await onSubmit(values);
    } catch (error) {
      form.setError(fieldsByErrorCode[error.code] ?? 'root', { message: getErrorMessage(error) });
    } finally {
      isSavingRef.current = false;
    }
  }

  return {
    submitForm: form.handleSubmit(saveValues),
    isSubmitting,
    isSaving: () => isSavingRef.current,
    errorMessage: errors.root?.message,
  };
}
