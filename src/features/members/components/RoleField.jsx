import { useController } from 'react-hook-form';
import { RadioGroup } from '../../../design-system';
import { listRoleOptions } from '../roles';

export function RoleField({ form, name, label }) {
  const { field } = useController({ control: form.control, name });

  return (
    <RadioGroup
      label={label}
      options={listRoleOptions()}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
