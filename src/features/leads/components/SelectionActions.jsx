import { useTranslation } from 'react-i18next';
import { Button, layoutStyles, Row, useAction } from '../../../design-system';

export function SelectionActions({ selection: { selectedLeads, endSelection }, leadActions }) {
  const { t } = useTranslation('leads');
  const { canAssign, canDelete, assignLeads, tagLeads, deleteLeads } = leadActions;

  const [applyAction, isRunning] = useAction(async (runAction) => {
    if (await runAction(selectedLeads)) {
      endSelection();
    }
  });

  const actions = [
    canAssign && { label: t('assign.action'), runAction: assignLeads },
    { label: t('tag.label'), runAction: tagLeads },
    canDelete && { label: t('actions.delete'), tone: 'danger', runAction: deleteLeads },
  ].filter(Boolean);

  return (
    <Row align="stretch">
      {actions.map(({ label, tone, runAction }) => (
        <Button
          key={label}
          variant="tonal"
          tone={tone}
          label={label}
          aria-label={t('selection.action', { action: label })}
          disabled={selectedLeads.length === 0 || isRunning}
          onPress={() => applyAction(runAction)}
          style={layoutStyles.fill}
        />
      ))}
    </Row>
  );
}
