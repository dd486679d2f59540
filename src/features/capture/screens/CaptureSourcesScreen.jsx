import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  ListFallback,
  ListGroup,
  ListItem,
  Screen,
  ScrollContent,
  useCopyText,
} from '../../../design-system';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';
import { SourceItem } from '../components/SourceItem';
import { useCaptureSourceList } from '../hooks';
import { useWebFormActions } from '../useWebFormActions';

function SourceSection({ kind, sources, onOpen, onAdd, children }) {
  const { t } = useTranslation('capture');
  const sectionSources = sources.filter((source) => source.kind === kind);

  return (
    <ListGroup title={t(`sections.${kind}.title`)}>
      {sectionSources.map((source) => (
        <SourceItem key={source.id} source={source} onPress={() => onOpen(source)} />
      ))}
      {children}
      {onAdd && (
        <ListItem
          icon={Plus}
          aria-label={t(`sections.${kind}.add`)}
          title={t(`sections.${kind}.add`)}
          titleColor="primary"
          description={sectionSources.length === 0 && t(`sections.${kind}.hint`)}
          trailing={null}
          onPress={onAdd}
        />
      )}
    </ListGroup>
  );
}

export function CaptureSourcesScreen({ navigation }) {
  const { t } = useTranslation('capture');
  const { captureAddress } = useProfile().workspace;
  const copyText = useCopyText();
  const { createForm } = useWebFormActions();
  const list = useCaptureSourceList();

  if (list.isLoading || list.error) {
    return (
      <Screen title={t('title')}>
        <ListFallback list={list} />
      </Screen>
    );
  }

  const sectionProps = {
    sources: list.records,
    onOpen: ({ id }) => navigation.navigate(ROUTES.CAPTURE_SOURCE_DETAIL, { id }),
  };

  return (
    <Screen title={t('title')}>
      <ScrollContent onRefresh={list.refresh}>
        <SourceSection {...sectionProps} kind="web_form" onAdd={createForm} />
        <SourceSection {...sectionProps} kind="email">
          <ListItem
            icon={Copy}
            title={t('copyAddress')}
            titleColor="primary"
            description={insertBreakOpportunities(captureAddress)}
            trailing={null}
            onPress={() => copyText(captureAddress)}
          />
        </SourceSection>
        <SourceSection
          {...sectionProps}
          kind="landing_page"
          onAdd={() => navigation.navigate(ROUTES.LANDING_PAGE_FORM)}
        />
        <SourceSection
          {...sectionProps}
          kind="social"
          onAdd={() => navigation.navigate(ROUTES.SOCIAL_CONNECTIONS)}
        />
      </ScrollContent>
    </Screen>
  );
}
