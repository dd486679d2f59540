import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { Button, layoutStyles, Row, useAction, useFeedback } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';
import { usePagePublication } from '../hooks';
import { useSampleConfirmation } from '../useSampleConfirmation';

export function PageFooter({ page }) {
  const { t } = useTranslation('landingPages');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { showSuccess } = useFeedback();
  const requestPublication = usePagePublication();
  const confirmSamples = useSampleConfirmation(page);

  const editAction = {
    label: t('detail.edit'),
    onPress: () => navigation.navigate(ROUTES.LANDING_PAGE_FORM, { id: page.id }),
  };
  const [publishPage, isPublishing] = useAction(async () => {
    if (await confirmSamples(page)) {
      await requestPublication(page);
      showSuccess(t('publish.done'));
    }
  });

  if (page.published) {
    return <Button {...editAction} />;
  }
  return (
    <>
      <OfflineNotice message={t('publish.offline')} />
      <Row align="stretch">
        <Button variant="tonal" {...editAction} style={layoutStyles.fill} />
        <Button
          label={t('publish.action')}
          isLoading={isPublishing}
          disabled={isOffline}
          onPress={publishPage}
          style={layoutStyles.fill}
        />
      </Row>
    </>
  );
}
