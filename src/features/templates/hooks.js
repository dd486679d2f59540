import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../core/routes';
import { useDialogs } from '../../design-system';
import { useCachedMatches } from '../../sync/useRecordList';
import {
  APPEARANCE_BY_KIND,
  compareTemplateNames,
  getTemplateExcerpt,
  getTemplateName,
  TEMPLATE_KINDS,
} from './templatePresentation';

/** Lists the enabled templates of `kind` as options for a choice sheet. */
export function useTemplateOptions(kind) {
  const templates = useCachedMatches('templates', { kind });

  return useMemo(
    () =>
      templates
        .filter((template) => template.enabled)
        .sort(compareTemplateNames)
        .map((template) => ({
          value: template.id,
          label: getTemplateName(template),
          description: getTemplateExcerpt(template),
          template,
        })),
    [templates],
  );
}

/** Returns `addTemplate()`, which asks for the kind and opens the editor. */
export function useTemplateCreation() {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const { showActions } = useDialogs();
  const actions = TEMPLATE_KINDS.map((kind) => ({
    ...APPEARANCE_BY_KIND[kind],
    label: t(`kinds.${kind}`),
    description: t(`kindDetails.${kind}.description`),
    onPress: () => navigation.navigate(ROUTES.TEMPLATE_FORM, { kind }),
  }));

  return () => showActions({ title: t('add'), actions });
}
