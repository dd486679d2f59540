import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import {
  Column,
  FormScreen,
  ListGroup,
  ListItem,
  RecordFallbackScreen,
  Row,
  SelectField,
  TextField,
  Typography,
  useAction,
  useCloseEditor,
  useDialogs,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { useCachedList } from '../../../sync/useRecordList';
import { formatUnitPrice } from '../../../utils/money';
import { MISSING_VALUE } from '../../../utils/numbers';
import { useQuoteAmounts } from '../hooks';
import { getLineFormValues, lineResolver, lineSchema } from '../quoteForms';

const PRODUCT_FIELDS = ['name', 'unitPrice', 'taxPercent'];

const figureSchema = lineSchema.omit(['name']);

function LineAmount({ form }) {
  const { t } = useTranslation('quotes');
  const { calculateTotals, formatAmount } = useQuoteAmounts();
  const values = useWatch({ control: form.control });
  const amountText = figureSchema.isValidSync(values)
    ? formatAmount(calculateTotals([figureSchema.cast(values)]).subtotalAmount)
    : MISSING_VALUE;

  return (
    <ListGroup>
      <ListItem
        title={t('line.amount')}
        trailing={<Typography variant="amountLarge">{amountText}</Typography>}
      />
    </ListGroup>
  );
}

function LineEditor({ quote, lineIndex }) {
  const { t } = useTranslation('quotes');
  const { currency } = useProfile().workspace;
  const closeEditor = useCloseEditor();
  const { confirmAction } = useDialogs();
  const { updateRecord } = useRecordEdits();
  const products = useCachedList('products', { active: true, sort: 'name' });
  const line = quote.lineItems[lineIndex];
  const form = useForm({ resolver: lineResolver, defaultValues: getLineFormValues(line) });
  const productOptions = products.map(({ id, name, sku, unitPrice }) => ({
    value: id,
    label: name,
    description: sku,
    detail: formatUnitPrice(unitPrice, currency),
  }));

  function applyProduct(productId) {
    const values = getLineFormValues(products.find(({ id }) => id === productId));
    PRODUCT_FIELDS.forEach((field) =>
      form.setValue(field, values[field], { shouldDirty: true, shouldValidate: true }),
    );
  }

  async function replaceLine(newLines) {
    const lineItems = [
      ...quote.lineItems.slice(0, lineIndex),
      ...newLines,
      ...quote.lineItems.slice(lineIndex + 1),
    ];
    await updateRecord('quotes', quote, { lineItems });
    closeEditor();
  }

  const [removeLine] = useAction(async () => {
    if (
      await confirmAction({
        title: t('line.removeTitle', { name: line.name }),
        confirmLabel: t('line.remove'),
      })
    ) {
      form.reset();
      await replaceLine([]);
    }
  });

  const renderNumberField = (name, fieldProps) => (
    <Column fill>
      <TextField
        form={form}
        name={name}
        kind="amount"
        label={t(`line.fields.${name}`)}
        {...fieldProps}
      />
    </Column>
  );

  return (
    <FormScreen
      title={t(line ? 'line.editTitle' : 'line.createTitle')}
      actions={[line && { icon: Trash, label: t('line.remove'), onPress: removeLine }]}
      form={form}
      submitLabel={t('line.save')}
      onSubmit={(values) => replaceLine([values])}
    >
      {products.length > 0 && (
        <SelectField
          form={form}
          name="productId"
          label={t('line.fields.productId')}
          placeholder={t('line.productPlaceholder')}
          options={productOptions}
          onValueChange={applyProduct}
        />
      )}
      <TextField form={form} name="name" label={t('line.fields.name')} nextField="quantity" />
      <Row gap="md" align="flex-start">
        {renderNumberField('quantity', { nextField: 'unitPrice', selectTextOnFocus: true })}
        {renderNumberField('unitPrice', { nextField: 'discountPercent', suffix: currency })}
      </Row>
      <Row gap="md" align="flex-start">
        {renderNumberField('discountPercent', { nextField: 'taxPercent', suffix: '%' })}
        {renderNumberField('taxPercent', { suffix: '%' })}
      </Row>
      <LineAmount form={form} />
    </FormScreen>
  );
}

/** Route parameters: the quote's `id`, and the `lineIndex` of an existing line. */
export function QuoteLineFormScreen({ route }) {
  const { id, lineIndex } = route.params;
  const query = useEditedRecord('quotes', id);

  if (!query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <LineEditor quote={query.record} lineIndex={lineIndex ?? query.record.lineItems.length} />;
}
