import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { useStages } from '../hooks';
import { describeStageMove } from '../stagePresentation';

/** For a deleted stage whose deals the server is still moving. */
export function StageMoveNotice({ stage }) {
  const { t } = useTranslation('stages');
  const stages = useStages();

  return <Notice title={t('deletion.inProgress')} message={describeStageMove(stage, stages)} />;
}
