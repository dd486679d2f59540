import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MarkdownField } from '../../../core/content/MarkdownField';
import {
  Button,
  Column,
  IconButton,
  ListGroup,
  ListItem,
  spacing,
  TextField,
  useDialogs,
  useTheme,
} from '../../../design-system';
import { useEmailPreview } from '../hooks';
import { SEQUENCE_MERGE_FIELDS } from '../sequenceForm';
import { APPEARANCE_BY_STEP_TYPE, formatDays, getStepTitle } from '../sequencePresentation';

const WAIT_DAY_COUNTS = [1, 2, 3, 4, 5, 7, 10, 14, 21, 30, 60];

function EmailInputs({ form, path, isFirstEmail }) {
  const { t } = useTranslation('sequences');
  const openEmailPreview = useEmailPreview();

  async function openPreview() {
    if (await form.trigger([`${path}.subject`, `${path}.body`], { shouldFocus: true })) {
      openEmailPreview(form.getValues(path));
    }
  }

  return (
    <>
      <TextField
        form={form}
        name={`${path}.subject`}
        label={t('editor.subject')}
        hint={!isFirstEmail && t('editor.subjectHint')}
        nextField={`${path}.body`}
      />
      <MarkdownField
        form={form}
        name={`${path}.body`}
        label={t('editor.message')}
        hint={t('editor.messageHint')}
        mergeFields={SEQUENCE_MERGE_FIELDS}
      />
      <Button variant="tonal" icon={Eye} label={t('preview')} onPress={openPreview} />
    </>
  );
}

function TaskInputs({ form, path }) {
  const { t } = useTranslation('sequences');
  return (
    <TextField
      form={form}
      name={`${path}.body`}
      label={t('editor.task')}
      hint={t('editor.taskHint')}
    />
  );
}

const INPUTS_BY_STEP_TYPE = { send_email: EmailInputs, create_task: TaskInputs };

/** A step's row, with its inputs under it while it is expanded. */
export function StepEditor({
  form,
  step,
  index,
  sendWindow,
  hasError,
  isFirstEmail,
  isExpanded,
  menuActions,
  onExpandedChange,
}) {
  const { t } = useTranslation('sequences');
  const { colors } = useTheme();
  const { chooseOption, showActions } = useDialogs();
  const path = `steps.${index}`;
  const title = getStepTitle(step, sendWindow);
  const Inputs = INPUTS_BY_STEP_TYPE[step.type];
  const isReply = step.type === 'send_email' && !isFirstEmail && !step.subject;

  async function chooseDays() {
    const option = await chooseOption({
      title: t('stepTypes.wait.name'),
      selectedValue: step.days,
      options: WAIT_DAY_COUNTS.map((days) => ({
        value: days,
        label: formatDays(days, sendWindow),
      })),
    });
    if (option) {
      form.setValue(`${path}.days`, option.value, { shouldDirty: true });
    }
  }

  return (
    <Column gap="md">
      <ListGroup cardStyle={Inputs && isExpanded && { borderColor: colors.primary }}>
        <ListItem
          {...APPEARANCE_BY_STEP_TYPE[step.type]}
          title={title}
          titleColor={hasError ? 'danger' : undefined}
          description={isReply && t('editor.sentAsReply')}
          aria-expanded={Inputs && isExpanded}
          onPress={Inputs ? () => onExpandedChange(!isExpanded) : chooseDays}
          control={
            <IconButton
              icon={EllipsisVertical}
              iconSize={18}
              color="textSecondary"
              label={t('editor.stepMenu', { number: index + 1 })}
              onPress={() => showActions({ title, actions: menuActions })}
            />
          }
        />
      </ListGroup>
      {Inputs && isExpanded && (
        <Column gap="md" style={styles.inputs}>
          <Inputs form={form} path={path} isFirstEmail={isFirstEmail} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  inputs: { paddingBottom: spacing.md },
});
