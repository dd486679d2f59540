import Bold from 'lucide-react-native/icons/bold';
import Braces from 'lucide-react-native/icons/braces';
import Heading from 'lucide-react-native/icons/heading';
import ImageIcon from 'lucide-react-native/icons/image';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import { useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BareTextInput,
  Button,
  Divider,
  FieldFrame,
  IconButton,
  Row,
  spacing,
  textStyles,
  useControlStyle,
  useDialogs,
} from '../../design-system';
import { ElementList } from './ElementList';
import { ImageForm } from './ImageForm';
import { LinkForm } from './LinkForm';
import {
  getSelectedElement,
  insertText,
  removeElement,
  toggleLinePrefix,
  wrapSelection,
  writeElement,
} from './markdownEdits';

const TOOLBAR_ACTIONS = [
  { key: 'heading', icon: Heading, editText: toggleLinePrefix, syntax: '# ' },
  { key: 'bold', icon: Bold, editText: wrapSelection, syntax: '**' },
  { key: 'italic', icon: Italic, editText: wrapSelection, syntax: '*' },
  { key: 'list', icon: List, editText: toggleLinePrefix, syntax: '- ' },
  { key: 'link', icon: Link },
  { key: 'image', icon: ImageIcon },
];

/**
 * A Markdown editor with a formatting toolbar.
 * @param {string[]} [props.mergeFields] The fields on offer, as keys of the `mergeFields` strings.
 * @param {boolean} [props.hasForm] The text belongs to a page, so a link can lead to its form.
 */
export function MarkdownField({ form, name, label, hint, placeholder, hasForm, mergeFields = [] }) {
  const { t } = useTranslation();
  const { chooseOption, showSheet } = useDialogs();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ hasError: fieldState.invalid, isFocused });
  const inputRef = useRef(null);
  useImperativeHandle(field.ref, () => inputRef.current);

  // A selection that stays controlled makes the cursor jump while the user types on Android.
  const [requestedSelection, setRequestedSelection] = useState(undefined);
  const selectionRef = useRef(null);
  const text = field.value ?? '';

  function getEditorState() {
    return { text, selection: selectionRef.current ?? { start: text.length, end: text.length } };
  }

  function applyEdit(editText, syntax) {
    const state = editText(getEditorState(), syntax, t('markdown.placeholder'));

    field.onChange(state.text);
    inputRef.current.focus();
    selectionRef.current = state.selection;
    setRequestedSelection(state.selection);
  }

  async function editElement(element) {
    const values = await showSheet(element.kind === 'image' ? ImageForm : LinkForm, {
      title: t(`markdown.${element.kind}`),
      element,
      hasForm,
    });
    if (values) {
      applyEdit(writeElement, { ...element, ...values });
    }
  }

  const editSelectedElement = (kind) => editElement(getSelectedElement(getEditorState(), kind));

  async function insertMergeField() {
    const option = await chooseOption({
      title: t('markdown.insertField'),
      subtitle: t('markdown.insertFieldHint'),
      options: mergeFields.map((value) => ({ value, label: t(`mergeFields.${value}`) })),
    });
    if (option) {
      applyEdit(insertText, `{{${option.value}}}`);
    }
  }

  function handleRemove(element) {
    const state = removeElement(getEditorState(), element);

    field.onChange(state.text);
    selectionRef.current = state.selection;
  }

  function handleSelectionChange({ nativeEvent }) {
    selectionRef.current = nativeEvent.selection;
    setRequestedSelection(undefined);
  }

  function handleBlur() {
    setIsFocused(false);
    field.onBlur();
  }

  return (
    <>
      <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
        <View style={[controlStyle, styles.editor]}>
          <Row role="toolbar" style={styles.toolbar}>
            {TOOLBAR_ACTIONS.map(({ key, icon, editText, syntax }) => (
              <IconButton
                key={key}
                icon={icon}
                iconSize={18}
                color="textSecondary"
                label={t(`markdown.${key}`)}
                onPress={() => (editText ? applyEdit(editText, syntax) : editSelectedElement(key))}
              />
            ))}
          </Row>
          <Divider />
          <Row>
            <BareTextInput
              ref={inputRef}
              multiline
              aria-label={label}
              placeholder={placeholder}
              value={text}
              selection={requestedSelection}
              onChangeText={field.onChange}
              onSelectionChange={handleSelectionChange}
              onFocus={() => setIsFocused(true)}
              onBlur={handleBlur}
              style={styles.input}
            />
          </Row>
          <Row wrap style={styles.toolbar}>
            <Button
              variant="text"
              size="compact"
              icon={MousePointerClick}
              label={t('markdown.button')}
              onPress={() => editSelectedElement('button')}
            />
            {mergeFields.length > 0 && (
              <Button
                variant="text"
                size="compact"
                icon={Braces}
                label={t('markdown.insertField')}
                onPress={insertMergeField}
              />
            )}
          </Row>
        </View>
      </FieldFrame>
      <ElementList text={text} onEdit={editElement} onRemove={handleRemove} />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingHorizontal: 0 },
  toolbar: { gap: 0 },
  input: {
    minHeight: 180,
    maxHeight: 280,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: textStyles.body.lineHeight,
    textAlignVertical: 'top',
  },
});
