import { useTranslation } from 'react-i18next';
import { limitDependentLines, shortenTitle } from '../../../core/dependents/dependentLines';
import { useFeatureEntries } from '../../../core/featureRegistry';
import { Button, Column, Notice, Typography } from '../../../design-system';

function useDependentLines(uses) {
  const { t } = useTranslation('images');
  const recordTypes = useFeatureEntries('recordTypes');

  return limitDependentLines(
    uses.map(({ entity, title }) => {
      const { labelKey } = recordTypes.find((recordType) => recordType.entity === entity);
      const name = shortenTitle(title) || t('untitled');
      return t('dependents.record', { type: t(labelKey), name });
    }),
  );
}

export function MailedImageNotice({ uses }) {
  const { t } = useTranslation('images');
  // A network keeps its own copy of a published post's image.
  const lines = useDependentLines(uses.filter(({ entity }) => entity === 'campaigns'));

  return (
    <Notice
      tone="warning"
      title={t('deletion.mailedTitle')}
      message={[t('deletion.mailedMessage'), ...lines].join('\n')}
    />
  );
}

export function ImageInUseSheet({ uses, closeSheet }) {
  const { t } = useTranslation('images');
  const lines = useDependentLines(uses);

  return (
    <Column gap="lg">
      <Typography color="textSecondary">{t('inUse.message')}</Typography>
      <Notice tone="warning" title={t('dependents.title')} message={lines.join('\n')} />
      <Button
        label={t('inUse.close')}
        variant="tonal"
        tone="neutral"
        onPress={() => closeSheet()}
      />
    </Column>
  );
}
