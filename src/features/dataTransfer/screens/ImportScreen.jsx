import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { getEnumValues } from '../../../api/validation';
import {
  Button,
  Card,
  Column,
  ErrorNotice,
  IconTile,
  RadioGroup,
  Row,
  Screen,
  ScrollContent,
  Typography,
} from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { PagedListGroup } from '../components/PagedListGroup';
import { PastImportRow } from '../components/PastImportRow';
import { getEntityText } from '../entityText';
import { usePastImports } from '../importQueries';
import { useFileUpload } from '../useFileUpload';

const MARKETER_ENTITIES = ['leads', 'suppressions'];

function Introduction() {
  const { t } = useTranslation('dataTransfer');

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={FileSpreadsheet} size={44} />
        <Column fill>
          <Typography variant="heading">{t('upload.heading')}</Typography>
          <Typography variant="caption" color="textTertiary">
            {t('upload.limits')}
          </Typography>
        </Column>
      </Row>
      <Typography variant="label" color="textSecondary">
        {t('upload.introduction')}
      </Typography>
    </Card>
  );
}

/** The optional route parameter `entity` preselects what to import. */
export function ImportScreen({ route }) {
  const { t } = useTranslation('dataTransfer');
  const entities = usePermission('records.import')
    ? getEnumValues('ImportEntity')
    : MARKETER_ENTITIES;
  const [entity, setEntity] = useState(route.params?.entity ?? 'leads');
  const offlineReason = useOfflineReason();
  const pastImports = usePastImports();
  const { chooseFile, isUploading, errorMessage } = useFileUpload(entity);

  const entityOptions = entities.map((value) => ({
    value,
    label: getEntityText(value, 'title'),
    description: getEntityText(value, 'recordType.import.description'),
  }));
  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <OfflineNotice />
      <Button
        icon={Upload}
        label={t(isUploading ? 'upload.reading' : 'upload.chooseFile')}
        isLoading={isUploading}
        disabled={Boolean(offlineReason)}
        onPress={chooseFile}
      />
    </>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <ScrollContent onRefresh={pastImports.refresh}>
        <Introduction />
        <RadioGroup
          label={t('upload.entity')}
          options={entityOptions}
          value={entity}
          onChange={setEntity}
        />
        <PagedListGroup
          title={t('upload.pastImports')}
          list={pastImports}
          renderItem={(importRecord) => (
            <PastImportRow key={importRecord.id} importRecord={importRecord} />
          )}
        />
      </ScrollContent>
    </Screen>
  );
}
