import { t } from 'i18next';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {
  buildAddTagsAction,
  buildAssignAction,
  buildDeleteAction,
  buildRemoveTagAction,
} from '../../core/lists/selection/bulkActions';
import { opportunityList } from '../../lists/opportunityLists';
import { listStageOptions, sortAndLabelStages } from '../stages/stagePresentation';

/** @typedef {import('../../core/lists/filters/listFilters').ListDeclaration} ListDeclaration */

async function chooseStageChange({ dialogs, subject, noun, listRecords }) {
  const stage = await dialogs.chooseOption({
    title: t('opportunities:bulkMove.title'),
    subtitle: subject,
    options: listStageOptions(sortAndLabelStages(listRecords('stages'), listRecords('pipelines'))),
  });

  return (
    stage && {
      action: { type: 'update', values: { stageId: stage.value } },
      name: t('opportunities:bulkMove.name', { subject, stage: stage.label }),
      successMessage: t('opportunities:bulkMove.done', { noun, stage: stage.label }),
    }
  );
}

/** @type {ListDeclaration} Its tabs decide the order. */
export const PIPELINE_DECLARATION = {
  entity: 'opportunities',
  bulkActions: [
    {
      labelKey: 'opportunities:bulkMove.action',
      icon: ArrowRightLeft,
      permission: 'opportunities.edit',
      chooseChange: chooseStageChange,
    },
    buildAssignAction('opportunities.assign'),
    buildAddTagsAction('opportunities.edit'),
    buildRemoveTagAction('opportunities.edit'),
    buildDeleteAction('opportunities.delete', 'opportunities:recordType.list.deleteMessage'),
  ],
};

/** @type {ListDeclaration} */
export const OPPORTUNITY_LIST_DECLARATION = {
  ...PIPELINE_DECLARATION,
  sorts: Object.keys(opportunityList.sorts).map((value) => ({
    value,
    labelKey: `opportunities:sorts.${value}`,
  })),
};
