import Pencil from 'lucide-react-native/icons/pencil';
import Plug from 'lucide-react-native/icons/plug';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import * as ROUTES from '../../../core/routes';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  ListGroup,
  ListItem,
  Notice,
  RecordFallbackScreen,
  Screen,
  ScrollContent,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { CopyableText } from '../components/CopyableText';
import { SourceItem } from '../components/SourceItem';
import { buildFormSnippet } from '../formSnippet';
import { useWebFormActions } from '../useWebFormActions';

function WebFormInstructions({ source }) {
  const { t } = useTranslation('capture');
  const { url } = source;

  if (!url) {
    return <Notice message={t('webForm.addressPending')} />;
  }
  return (
    <>
      <CopyableText
        title={t('webForm.addressTitle')}
        help={t('webForm.addressHelp')}
        text={url}
        copyLabel={t('copyAddress')}
      />
      <CopyableText
        title={t('webForm.snippetTitle')}
        help={t('webForm.snippetHelp')}
        text={buildFormSnippet(source)}
        copyLabel={t('webForm.copySnippet')}
      />
    </>
  );
}

export function CaptureSourceDetailScreen({ navigation, route }) {
  const { t } = useTranslation('capture');
  const { workspace } = useProfile();
  const { renameForm, deleteForm } = useWebFormActions();
  const query = useRecord('capture-sources', route.params.id);
  const source = query.record;

  if (!source) {
    return <RecordFallbackScreen query={query} />;
  }

  const { id, kind } = source;
  const webFormActions = [
    { icon: Pencil, label: t('webForm.rename'), onPress: () => renameForm(source) },
    { icon: Trash, label: t('webForm.delete'), onPress: () => deleteForm(source) },
  ];

  return (
    <Screen
      title={source.name}
      subtitle={t(`leads:sources.${kind}`)}
      actions={kind === 'web_form' ? webFormActions : []}
    >
      <ScrollContent gap="md" onRefresh={query.refresh}>
        <RejectionNotice recordId={id} />
        <ConflictNotice parentId={id} />
        <ListGroup>
          <SourceItem source={source} title={t('fields.enabled')} />
          <ListItem
            icon={Users}
            title={t('viewLeads')}
            onPress={() =>
              navigation.push(ROUTES.LEADS, { filters: { sourceRef: id, sort: 'newest' } })
            }
          />
          {kind === 'web_form' && (
            <ListItem
              icon={ShieldCheck}
              title={t('consent.title')}
              description={source.consentText ?? t('consent.none')}
              onPress={() => navigation.navigate(ROUTES.CONSENT_FORM, { id })}
            />
          )}
          {kind === 'landing_page' && (
            <ListItem
              icon={Pencil}
              title={t('landingPage.edit')}
              onPress={() => navigation.navigate(ROUTES.LANDING_PAGE_FORM, { id })}
            />
          )}
          {kind === 'social' && (
            <ListItem
              icon={Plug}
              title={t('social.manage')}
              onPress={() => navigation.navigate(ROUTES.SOCIAL_CONNECTIONS)}
            />
          )}
        </ListGroup>
        {kind === 'web_form' && <WebFormInstructions source={source} />}
        {kind === 'email' && (
          <CopyableText
            title={t('email.addressTitle')}
            help={t('email.addressHelp')}
            text={workspace.captureAddress}
            copyLabel={t('copyAddress')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
