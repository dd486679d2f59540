import { useFormState } from 'react-hook-form';

/** Returns `setFieldValue(name, value)`, which dirties and revalidates a field as typing does. */
export function useFieldSetter(form) {
  // `form.formState` is stale in a component that has not subscribed to it.
  const { isSubmitted } = useFormState({ control: form.control });

  return (name, value) =>
    form.setValue(name, value, { shouldDirty: true, shouldValidate: isSubmitted });
}
