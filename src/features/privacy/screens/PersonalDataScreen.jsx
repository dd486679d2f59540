import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import { useTranslation } from 'react-i18next';
import {
  Button,
  layoutStyles,
  QueryContent,
  Row,
  Screen,
  ScrollContent,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { PersonSummary } from '../components/PersonSummary';
import { usePersonErasure, usePersonExport, usePersonLookup } from '../hooks';

/** Takes the route parameter `email`, or the `recordId` of a lead or contact. */
export function PersonalDataScreen({ route }) {
  const { t } = useTranslation('privacy');
  const personKey = route.params;
  const lookup = usePersonLookup(personKey);
  const [chooseFormat, isExporting] = usePersonExport(personKey);
  const [confirmAndErase, isErasing] = usePersonErasure(personKey, lookup);
  const buttonProps = { variant: 'tonal', disabled: lookup.isOffline, style: layoutStyles.fill };

  const footer = lookup.data && (
    <>
      <OfflineNotice />
      <Row align="stretch">
        <Button
          {...buttonProps}
          icon={Download}
          label={t('export.action')}
          isLoading={isExporting}
          onPress={chooseFormat}
        />
        <Button
          {...buttonProps}
          tone="danger"
          icon={Eraser}
          label={t('erase.action')}
          isLoading={isErasing}
          onPress={confirmAndErase}
        />
      </Row>
    </>
  );

  return (
    <Screen title={t('person.title')} subtitle={personKey.email} footer={footer}>
      <ScrollContent onRefresh={lookup.refresh}>
        <QueryContent query={lookup}>{(person) => <PersonSummary person={person} />}</QueryContent>
      </ScrollContent>
    </Screen>
  );
}
