import MailCheck from 'lucide-react-native/icons/mail-check';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LayoutPicker } from '../../../core/content/LayoutPicker';
import { MarkdownField } from '../../../core/content/MarkdownField';
import {
  Button,
  DateField,
  MultiSelectField,
  SectionTitle,
  TagField,
  TextField,
} from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';
import { useLeadTagLookup } from '../../leads/hooks';
import { listLeadStatusOptions } from '../../leads/leadPresentation';
import { CAMPAIGN_MERGE_FIELDS } from '../campaignForm';
import { useTestSend } from '../sendHooks';
import { AudienceCount } from './AudienceCount';

const FALLBACK_EXAMPLE = '{{firstName|there}}';

function SegmentInputs({ form }) {
  const { t } = useTranslation('campaigns');
  const segment = useWatch({ control: form.control, name: 'segment' });
  const listTags = useLeadTagLookup();
  const tagSuggestions = useMemo(() => listTags(), [listTags]);

  return (
    <>
      <MultiSelectField
        form={form}
        name="segment.statuses"
        label={t('editor.statuses')}
        placeholder={t('editor.anyStatus')}
        options={listLeadStatusOptions()}
      />
      <TagField
        form={form}
        name="segment.tags"
        label={t('editor.tags')}
        hint={t('editor.tagsHint')}
        suggestions={tagSuggestions}
      />
      <AudienceCount segment={segment} />
    </>
  );
}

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
