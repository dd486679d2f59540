import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, spacing, Typography } from '../../design-system';

const COLLAPSED_LINE_COUNT = 3;
const MAX_SHORT_TEXT_LENGTH = 180;

/** Collapses a long `text`. `expandedText`, such as a mail's quoted history, follows it on request. */
export function ExpandableText({ text, expandedText }) {
  const { t } = useTranslation('activities');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > MAX_SHORT_TEXT_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  const fullText = [text, expandedText].filter(Boolean).join('\n\n');

  return (
    <Column>
      <Typography
        variant="label"
        color="textSecondary"
        selectable={isExpanded || !isLong}
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {isExpanded ? fullText : text.slice(0, MAX_SHORT_TEXT_LENGTH)}
      </Typography>
      {(isLong || Boolean(expandedText)) && (
        <Button
          variant="text"
          size="compact"
          label={t(isExpanded ? 'timeline.showLess' : 'timeline.showMore')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
