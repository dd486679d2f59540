import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useDependentLookup } from '../../../core/dependents/dependents';
import { DependentsNotice } from '../../../core/dependents/DependentsNotice';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  FormScreen,
  RecordFallbackScreen,
  TextField,
  ToggleField,
  useCloseEditor,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { useCachedRecords } from '../../../sync/useRecordList';
import { getProductFormValues, productResolver } from '../productForm';

function ProductEditor({ product }) {
  const { t } = useTranslation('products');
  const { currency } = useProfile().workspace;
  const closeEditor = useCloseEditor();
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const confirmAndDelete = useRecordDeletion('products');
  const listDependents = useDependentLookup();
  const otherProducts = useCachedRecords('products').filter(({ id }) => id !== product?.id);
  const form = useForm({
    resolver: productResolver,
    context: { otherProducts },
    defaultValues: getProductFormValues(product),
  });

  const confirmDeactivation = () =>
    confirmAction({
      title: t('deactivation.title', { name: product.name }),
      message: t('deletion.message'),
      notice: <DependentsNotice ids={[product.id]} />,
      confirmLabel: t('deactivation.action'),
    });

  async function saveProduct(values) {
    const needsConfirmation =
      product?.active && !values.active && listDependents({ ids: [product.id] }).length > 0;
    if (needsConfirmation && !(await confirmDeactivation())) {
      return;
    }
    await (product ? updateRecord('products', product, values) : createRecord('products', values));
    showSuccess(t('editor.saved'));
    closeEditor();
  }

  const deleteProduct = () =>
    confirmAndDelete(product, {
      title: t('deletion.title', { name: product.name }),
      message: t('deletion.message'),
      notice: <DependentsNotice ids={[product.id]} />,
      successMessage: t('deletion.done'),
      form,
      onDeleted: closeEditor,
    });

  return (
    <FormScreen
      title={t(product ? 'editor.editTitle' : 'editor.createTitle')}
      actions={[product && { icon: Trash, label: t('deletion.action'), onPress: deleteProduct }]}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveProduct}
    >
      {product && <ConflictNotice parentId={product.id} />}
      <TextField
        form={form}
        name="name"
        label={t('fields.name')}
        nextField="sku"
        autoFocus={!product}
      />
      <TextField
        form={form}
        name="sku"
        kind="verbatim"
        label={t('fields.sku')}
        hint={t('editor.skuHint')}
        nextField="unitPrice"
      />
      <TextField
        form={form}
        name="unitPrice"
        kind="amount"
        label={t('fields.unitPrice')}
        hint={t('editor.priceHint')}
        suffix={currency}
        nextField="taxPercent"
      />
      <TextField
        form={form}
        name="taxPercent"
        kind="amount"
        label={t('fields.taxPercent')}
        suffix="%"
      />
      <ToggleField
        form={form}
        name="active"
        label={t('fields.active')}
        hint={t('editor.activeHint')}
      />
    </FormScreen>
  );
}

export function ProductFormScreen({ route }) {
  const productId = route.params?.id;
  const query = useEditedRecord('products', productId);

  if (productId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <ProductEditor product={query.record} />;
}
