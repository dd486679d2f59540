import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { LayoutPicker } from '../../../core/content/LayoutPicker';
import { MarkdownField } from '../../../core/content/MarkdownField';
import { Button, DateField, SectionTitle, TextField } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { CAMPAIGN_MERGE_FIELDS } from '../campaignForm';
import { useTestSend } from '../sendHooks';
import { SegmentInputs } from './SegmentInputs';

const FALLBACK_EXAMPLE = '{{firstName|there}}';

export function CampaignInputs({ form }) {
  const { t } = useTranslation('campaigns');
  const isOffline = useIsOffline();
  const [sendTest, isSendingTest] = useTestSend();
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  return (
    <>
      <TextField {...getFieldProps('name')} hint={t('editor.nameHint')} nextField="subject" />
      <LayoutPicker form={form} name="body" namespace="campaigns" />
      <TextField {...getFieldProps('subject')} nextField="body" />
      <MarkdownField
        {...getFieldProps('body')}
        hint={t('editor.bodyHint', { example: FALLBACK_EXAMPLE })}
        mergeFields={CAMPAIGN_MERGE_FIELDS}
      />
      <Button
        variant="tonal"
        icon={MailCheck}
        label={t('test.action')}
        isLoading={isSendingTest}
        disabled={isOffline}
        onPress={() => sendTest(form.getValues())}
      />

      <SectionTitle title={t('fields.segment')} />
      <SegmentInputs form={form} />

      <SectionTitle title={t('editor.timing')} />
      <DateField
        {...getFieldProps('scheduledAt')}
        kind="instant"
        hint={t('editor.scheduledAtHint')}
        minimumDate={new Date()}
        isOptional
      />
    </>
  );
}
