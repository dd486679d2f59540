import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { ListGroup, ListItem, Pill, SyncMarker } from '../../../design-system';
import {
  APPEARANCE_BY_KIND,
  getTemplateExcerpt,
  getTemplateName,
  TEMPLATE_KINDS,
} from '../templatePresentation';
import { getTemplateState } from '../templateRules';

function TemplateRow({ template, state }) {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const statePill =
    state === 'available' ? undefined : (
      <Pill
        label={t(`templateStates.${state}`)}
        tone={state === 'active' ? 'success' : 'neutral'}
      />
    );

  return (
    <ListItem
      {...APPEARANCE_BY_KIND[template.kind]}
      title={getTemplateName(template)}
      description={getTemplateExcerpt(template)}
      trailing={template.syncStatus ? <SyncMarker record={template} /> : statePill}
      onPress={() => navigation.navigate(ROUTES.TEMPLATE_FORM, { id: template.id })}
    />
  );
}

export function TemplateGroups({ templates }) {
  const { t } = useTranslation('templates');

  return TEMPLATE_KINDS.map((kind) => {
    const kindTemplates = templates.filter((template) => template.kind === kind);
    return (
      kindTemplates.length > 0 && (
        <ListGroup key={kind} title={t(`kindDetails.${kind}.groupTitle`)}>
          {kindTemplates.map((template) => (
            <TemplateRow
              key={template.id}
              template={template}
              state={getTemplateState(template, templates)}
            />
          ))}
        </ListGroup>
      )
    );
  });
}
