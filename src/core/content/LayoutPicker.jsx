import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FieldFrame,
  radii,
  Row,
  spacing,
  Touchable,
  Typography,
  useDialogs,
  useFieldSetter,
  useTheme,
} from '../../design-system';
import { hasSameContent } from '../../sync/confirmedValues';
import { listLayouts } from './layouts';
import { LayoutThumbnail } from './LayoutThumbnail';

/** Offers the layouts of `namespace` to a form whose Markdown field `name` was empty when it opened. */
export function LayoutPicker({ form, name, namespace }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { confirmAction } = useDialogs();
  const setFieldValue = useFieldSetter(form);
  const [initialValues] = useState(() => ({ ...form.getValues() }));
  const [chosenLayout, setChosenLayout] = useState(null);
  if (initialValues[name].trim()) {
    return null;
  }

  const getLayoutValues = (layout) => ({ ...layout.values, [name]: layout.blocks.join('\n\n') });

  function isUserInput(field) {
    const value = form.getValues(field);
    const layoutValue = chosenLayout && getLayoutValues(chosenLayout)[field];
    const defaultValue = Array.isArray(value) ? initialValues[field] : '';
    return !hasSameContent(value, layoutValue) && !hasSameContent(value, defaultValue);
  }

  const confirmReplacement = () =>
    confirmAction({
      title: t('layoutPicker.replaceTitle'),
      message: t('layoutPicker.replaceMessage'),
      confirmLabel: t('layoutPicker.replace'),
    });

  async function applyLayout(layout) {
    if (isUserInput(name) && !(await confirmReplacement())) {
      return;
    }
    for (const [field, value] of Object.entries(getLayoutValues(layout))) {
      if (field === name || !isUserInput(field)) {
        setFieldValue(field, value);
      }
    }
    setChosenLayout(layout);
  }

  return (
    <FieldFrame label={t('layoutPicker.title')}>
      <Row role="radiogroup" aria-label={t('layoutPicker.title')} align="flex-start">
        {listLayouts(namespace).map((layout) => {
          const isChosen = layout.name === chosenLayout?.name;
          const borderColor = isChosen ? colors.primary : colors.border;
          return (
            <Touchable
              key={layout.name}
              role="radio"
              aria-label={layout.name}
              aria-checked={isChosen}
              onPress={() => applyLayout(layout)}
              style={styles.option}
            >
              <View style={[styles.tile, { backgroundColor: colors.surface, borderColor }]}>
                <LayoutThumbnail blocks={layout.blocks} />
              </View>
              <Typography
                variant="label"
                align="center"
                color={isChosen ? 'primary' : 'textSecondary'}
              >
                {layout.name}
              </Typography>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: spacing.xs, borderRadius: radii.control },
  tile: { padding: spacing.sm, borderWidth: 2, borderRadius: radii.control },
});
