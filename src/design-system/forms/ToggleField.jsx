import { useController } from 'react-hook-form';
import { ListGroup } from '../components/ListGroup';
import { ListItem } from '../components/ListItem';
import { Toggle } from '../components/Toggle';

export function ToggleField({ form, name, label, hint }) {
  const { field } = useController({ control: form.control, name });

  return (
    <ListGroup>
      <ListItem
        title={label}
        description={hint}
        control={<Toggle label={label} value={field.value} onChange={field.onChange} />}
      />
    </ListGroup>
  );
}
