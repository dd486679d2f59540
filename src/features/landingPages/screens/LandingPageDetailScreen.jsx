import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import * as ROUTES from '../../../core/routes';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  Card,
  ListGroup,
  ListItem,
  Notice,
  Pill,
  RecordFallbackScreen,
  RecordHeading,
  Row,
  Screen,
  ScrollContent,
  Typography,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { VisitMetrics } from '../../campaigns/components/VisitMetrics';
import { ClosedFormNotice } from '../components/ClosedFormNotice';
import { PageAddressCard } from '../components/PageAddressCard';
import { PageFooter } from '../components/PageFooter';
import { PageStatePill } from '../components/PageStatePill';
import { useFormFieldOptions, useOpenPreview } from '../hooks';
import { usePageMenu } from '../usePageMenu';

function FormFieldsCard({ page }) {
  const { t } = useTranslation('landingPages');
  const selectedOptions = useFormFieldOptions().filter(({ value }) => page.fields.includes(value));

  return (
    <Card gap="sm">
      <Typography variant="label" color="textTertiary">
        {t('fields.fields')}
      </Typography>
      <Row wrap>
        {selectedOptions.map(({ value, label }) => (
          <Pill key={value} label={label} />
        ))}
        {Boolean(page.consentText) && (
          <Pill
            tone="primary"
            label={t(page.confirmsConsent ? 'detail.confirmedConsent' : 'detail.consent')}
          />
        )}
      </Row>
    </Card>
  );
}

function PageDetail({ page, onRefresh }) {
  const { t } = useTranslation('landingPages');
  const navigation = useNavigation();
  const canEdit = usePermission('marketing.edit');
  const menuAction = usePageMenu(page);
  const openPreview = useOpenPreview();
  const hasResults = page.published || page.views > 0 || page.submissions > 0;
  const openLeads = () =>
    navigation.push(ROUTES.LEADS, { filters: { sourceRef: page.id, sort: 'newest' } });

  return (
    <Screen
      title={t('landingPage')}
      actions={[canEdit && menuAction]}
      footer={canEdit && <PageFooter page={page} />}
    >
      <ScrollContent gap="md" onRefresh={onRefresh}>
        <RecordHeading record={page} title={page.title} subtitle={`/${page.slug}`}>
          <PageStatePill page={page} />
        </RecordHeading>
        <RejectionNotice recordId={page.id} />
        <ConflictNotice parentId={page.id} />
        <ClosedFormNotice page={page} />
        {page.published ? (
          <PageAddressCard page={page} />
        ) : (
          <Notice tone="neutral" icon={EyeOff} message={t('detail.unpublished')} />
        )}
        {hasResults && (
          <Card>
            <VisitMetrics totals={page} variant="title" />
          </Card>
        )}
        <ListGroup>
          {hasResults && <ListItem icon={Users} title={t('detail.leads')} onPress={openLeads} />}
          <ListItem
            icon={Eye}
            tone="neutral"
            title={t('preview.open')}
            onPress={() => openPreview(page)}
          />
        </ListGroup>
        <FormFieldsCard page={page} />
      </ScrollContent>
    </Screen>
  );
}

export function LandingPageDetailScreen({ route }) {
  const { t } = useTranslation('landingPages');
  const query = useRecord('landing-pages', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('landingPage')} query={query} />;
  }
  return <PageDetail page={query.record} onRefresh={query.refresh} />;
}
