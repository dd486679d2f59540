import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getContractSchema } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import {
  BareTextInput,
  Button,
  Chip,
  ChipRow,
  Column,
  IconButton,
  Notice,
  Row,
  spacing,
  textStyles,
  Typography,
  useControlStyle,
  useTheme,
  useWindowSize,
} from '../../../design-system';
import { getFirstName } from '../../../utils/names';
import { DraftAttachmentChips } from '../../messages/components/AttachmentList';
import { MissingEmailNotice } from '../../messages/components/MissingEmailNotice';
import { useContactName } from '../hooks';
import { useTicketComposer } from '../useTicketComposer';
import { ReplyRecipients } from './ReplyRecipients';
import { SendButtons } from './SendButtons';

const MAX_BODY_LENGTH = getContractSchema('MessageRequest.body').maxLength;

const APPEARANCE_BY_MODE = {
  reply: { tone: 'primary' },
  note: { tone: 'warning', icon: Lock },
};

function ToolButton({ composer: { isOffline, isLocked }, ...buttonProps }) {
  return (
    <IconButton
      iconSize={20}
      color="textSecondary"
      disabled={isOffline || isLocked}
      {...buttonProps}
    />
  );
}

function ComposerToolbar({ composer }) {
  const { t } = useTranslation('tickets');
  const { mode, modes, setMode } = composer;

  return (
    <Row style={styles.toolbar}>
      <Row role="radiogroup" fill wrap style={styles.modes}>
        {modes.map((name) => (
          <Chip
            key={name}
            role="radio"
            aria-checked={name === mode}
            label={t(`composer.${name}.label`)}
            isSelected={name === mode}
            onPress={() => setMode(name)}
            {...APPEARANCE_BY_MODE[name]}
          />
        ))}
      </Row>
      {mode === 'reply' && (
        <ToolButton
          composer={composer}
          icon={MessageSquareText}
          label={t('messages:savedReplies.title')}
          onPress={composer.insertSavedReply}
        />
      )}
    </Row>
  );
}

/** `contact` is undefined while it is not on the phone. */
export function TicketComposer({ ticket, contact }) {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const { isShort } = useWindowSize();
  const firstName = getFirstName(useContactName(ticket));
  const composer = useTicketComposer(ticket, contact);
  const { mode, draft, recipients, isUploading } = composer;

  const inputLabel = t(`composer.${mode}.placeholder`, { name: firstName });
  const isTooLong = draft.body.length > MAX_BODY_LENGTH;
  const isEmailMissing = mode === 'reply' && Boolean(contact) && recipients.to.length === 0;
  const isDisabled = !composer.canSubmit || isEmailMissing || isTooLong;
  const isCollapsed = isShort && draft.body === '' && draft.attachments.length === 0;
  const controlStyle = useControlStyle({ hasError: isTooLong });
  const noteStyle = mode === 'note' && { backgroundColor: colors.warningContainer };

  return (
    <Column gap="xs" style={styles.composer}>
      <ComposerToolbar composer={composer} />
      {mode === 'reply' && composer.isInterrupted && (
        <Notice tone="danger" message={t('errors.MESSAGE_NOT_SEEN')} />
      )}
      {isEmailMissing && (
        <MissingEmailNotice recipient={contact} formScreen={ROUTES.CONTACT_FORM} />
      )}
      {mode === 'reply' && !isCollapsed && recipients.to.length > 0 && (
        <ReplyRecipients contact={contact} recipients={recipients} />
      )}
      {(draft.attachments.length > 0 || isUploading) && (
        <View style={styles.attachments}>
          <ChipRow>
            <DraftAttachmentChips draft={draft} isUploading={isUploading} />
          </ChipRow>
        </View>
      )}
      <View style={[controlStyle, noteStyle, styles.inputFrame]}>
        <BareTextInput
          multiline
          aria-label={inputLabel}
          placeholder={inputLabel}
          value={draft.body}
          onChangeText={draft.setBody}
          readOnly={composer.isLocked}
          style={styles.input}
        />
        <ToolButton
          composer={composer}
          icon={Paperclip}
          label={t('messages:attachments.add')}
          onPress={composer.attachFile}
        />
      </View>
      {mode === 'reply' && !isCollapsed && (
        <SendButtons
          disabled={isDisabled}
          isSending={composer.isSubmitting}
          onSend={composer.submitDraft}
        />
      )}
      {mode === 'note' && !isCollapsed && (
        <Button
          tone="warning"
          label={t('composer.note.submit')}
          disabled={isDisabled}
          isLoading={composer.isSubmitting}
          onPress={composer.submitDraft}
          style={styles.noteButton}
        />
      )}
      {isTooLong && (
        <Typography role="alert" variant="caption" color="danger">
          {t('validation.maxLength', { count: MAX_BODY_LENGTH })}
        </Typography>
      )}
      {composer.isOffline && (
        <Typography variant="caption" color="textTertiary">
          {t(`composer.${mode}.offline`)}
        </Typography>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { marginTop: -spacing.sm },
  toolbar: { gap: 0 },
  modes: { rowGap: 0 },
  attachments: { marginHorizontal: -spacing.lg },
  input: {
    maxHeight: 134,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: textStyles.body.lineHeight,
  },
  inputFrame: { paddingRight: 0 },
  noteButton: { marginTop: spacing.xs },
});
