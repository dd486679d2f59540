import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloseIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { layoutStyles, Row } from '../components/Stack';
import { useBottomInset } from '../hooks/useBottomInset';
import { ScreenFooter, ScreenFrame } from '../layout/ScreenFrame';
import { ErrorNotice } from '../states/ErrorNotice';
import { FormContent } from './FormContent';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { useFormSubmit } from './useFormSubmit';

/** Holds the submit state, so that a save does not render the rest of the screen. */
function FormFooter({
  form,
  submitLabel,
  submitTone,
  onSubmit,
  disabledReason,
  fieldsByErrorCode,
  secondarySubmit,
}) {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const primary = useFormSubmit(form, onSubmit, fieldsByErrorCode);
  const secondary = useFormSubmit(form, secondarySubmit?.onSubmit, fieldsByErrorCode);
  const isSubmitting = primary.isSubmitting || secondary.isSubmitting;
  useDiscardConfirmation(isDirty, () => primary.isSaving() || secondary.isSaving());

  return (
    <>
      <ErrorNotice message={primary.errorMessage} />
      {Boolean(disabledReason) && (
        <Notice tone="neutral" icon={CloudOff} message={disabledReason} />
      )}
      <Row align="stretch">
        {secondarySubmit && (
          <Button
            variant="tonal"
            label={secondarySubmit.label}
            disabled={isSubmitting}
            onPress={secondary.submitForm}
            style={layoutStyles.fill}
          />
        )}
        <Button
          label={submitLabel ?? t('actions.save')}
          tone={submitTone}
          isLoading={isSubmitting}
          disabled={Boolean(disabledReason)}
          onPress={primary.submitForm}
          style={layoutStyles.fill}
        />
      </Row>
    </>
  );
}

/**
 * A screen of fields with its save button above the keyboard. It shows a failed save and asks
 * before unsaved input is lost.
 * @param {object} props `title`, `subtitle`, `actions` and `backButton` are those of Screen.
 * @param {(values: object) => Promise<void>} props.onSubmit Saves, then navigates away.
 * @param {string} [props.disabledReason] Disables the save button, for example while offline.
 * @param {Record<string, string>} [props.fieldsByErrorCode] Shows those failures beside a field.
 * @param {{ label: string, onSubmit: Function }} [props.secondarySubmit] Such as "Save draft".
 */
export function FormScreen({ title, subtitle, actions, backButton, children, ...footerProps }) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);

  // The footer moves over the content, and leaves only its bottom inset under the keyboard.
  return (
    <ScreenFrame
      title={title}
      subtitle={subtitle}
      actions={actions}
      backButton={backButton ?? { icon: CloseIcon, label: t('actions.close') }}
    >
      <FormContent bottomOffset={footerHeight - bottomInset}>{children}</FormContent>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <FormFooter {...footerProps} />
        </ScreenFooter>
      </KeyboardStickyView>
    </ScreenFrame>
  );
}
