import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { ListGroup, ListItem, TextField, Toggle, ToggleField } from '../../../design-system';

export function ConsentInputs({ form }) {
  const { t } = useTranslation('capture');
  const { workspace } = useProfile();
  const asksConsent = useWatch({ control: form.control, name: 'consentText' }) !== null;
  const getFieldProps = (name) => ({
    form,
    name,
    label: t(`fields.${name}`),
    hint: t(`consent.hints.${name}`),
  });

  function toggleConsentBox(isEnabled) {
    const wording =
      form.formState.defaultValues.consentText ??
      t('consent.defaultText', { name: workspace.name });
    form.setValue('consentText', isEnabled ? wording : null, { shouldDirty: true });
  }

  return (
    <>
      <ListGroup>
        <ListItem
          title={t('consent.toggle')}
          description={t('consent.hints.toggle')}
          control={
            <Toggle label={t('consent.toggle')} value={asksConsent} onChange={toggleConsentBox} />
          }
        />
      </ListGroup>
      {asksConsent && (
        <>
          <TextField {...getFieldProps('consentText')} kind="multiline" />
          <ToggleField {...getFieldProps('confirmsConsent')} />
        </>
      )}
      <TextField {...getFieldProps('privacyUrl')} kind="verbatim" inputMode="url" />
    </>
  );
}
