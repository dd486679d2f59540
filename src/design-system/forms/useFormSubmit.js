import { useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { getErrorMessage } from '../../i18n/errorMessages';

/**
 * Validates the form, then runs `onSubmit(values)` once at a time and keeps its failure.
 * @param {Record<string, string>} [fieldsByErrorCode] Shows those failures beside a field.
 */
export function useFormSubmit(form, onSubmit, fieldsByErrorCode = {}) {
  const { errors } = useFormState({ control: form.control });
  // The form's own `isSubmitting` starts before validation, which costs a further render.
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isSavingRef = useRef(false);

  async function saveValues(values) {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSubmitting(true);

    try {
      await onSubmit(values);
    } catch (error) {
      form.setError(fieldsByErrorCode[error.code] ?? 'root', { message: getErrorMessage(error) });
    } finally {
      isSavingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return {
    submitForm: form.handleSubmit(saveValues),
    isSubmitting,
    isSaving: () => isSavingRef.current,
    errorMessage: errors.root?.message,
  };
}
