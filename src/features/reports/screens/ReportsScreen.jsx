import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { isPermitted } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { ListGroup, ListItem, Screen, ScrollContent } from '../../../design-system';
import { REPORT_DEFINITIONS } from '../reportDefinitions';

const TONE_BY_GROUP = { sales: 'primary', support: 'success', marketing: 'info' };

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation('reports');
  const profile = useProfile();
  const definitions = REPORT_DEFINITIONS.filter((definition) => isPermitted(profile, definition));
  const groups = [...new Set(definitions.map((definition) => definition.group))];

  return (
    <Screen title={t('title')}>
      <ScrollContent>
        {groups.map((group) => (
          <ListGroup key={group} title={t(`groups.${group}`)}>
            {definitions
              .filter((definition) => definition.group === group)
              .map(({ name, icon }) => (
                <ListItem
                  key={name}
                  icon={icon}
                  tone={TONE_BY_GROUP[group]}
                  title={t(`reports.${name}.title`)}
                  description={t(`reports.${name}.question`)}
                  onPress={() => navigation.navigate(ROUTES.REPORT, { name })}
                />
              ))}
          </ListGroup>
        ))}
      </ScrollContent>
    </Screen>
  );
}
