import { useNavigation, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { bindCountsToLabels } from '../../utils/lineBreaks';
import { IconButton } from '../components/IconButton';
import { Column, Row } from '../components/Stack';
import { Typography } from '../components/Typography';
import { useIsTabScreen } from '../hooks/useBottomInset';
import { useWindowSize } from '../hooks/useWindowSize';
import { spacing } from '../tokens/layout';
import { AddButton } from './AddButton';

// More buttons leave a narrow window no room for a subtitle.
const MAX_NARROW_BUTTON_COUNT = 4;

/** A tab, or a stack's first screen, has a large title. Any other screen has a back button. */
export function ScreenHeader({ title, subtitle, actions = [], addAction, backButton }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const visibleActions = actions.filter(Boolean);
  const isRoot = useIsTabScreen() || navigation.getState().routes[0].key === route.key;
  const buttonCount = [!isRoot, ...actions, addAction].filter(Boolean).length;
  const isCrowded = useWindowSize().isNarrow && buttonCount > MAX_NARROW_BUTTON_COUNT;
  const visibleSubtitle = isCrowded ? null : subtitle;

  return (
    <Row gap="xxs" style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && (
        <IconButton
          icon={ChevronLeft}
          iconSize={24}
          label={t('actions.back')}
          onPress={() => navigation.goBack()}
          {...backButton}
        />
      )}
      <Column fill style={visibleActions.length === 0 && styles.lastColumn}>
        {Boolean(title) && (
          <Typography role="heading" variant={isRoot ? 'title' : 'heading'} numberOfLines={1}>
            {title}
          </Typography>
        )}
        {typeof visibleSubtitle === 'string' ? (
          <Typography
            variant={isRoot ? 'label' : 'caption'}
            color="textSecondary"
            numberOfLines={addAction ? 2 : 1}
          >
            {addAction ? bindCountsToLabels(visibleSubtitle) : visibleSubtitle}
          </Typography>
        ) : (
          visibleSubtitle
        )}
      </Column>
      {visibleActions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
      {addAction && <AddButton {...addAction} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  rootHeader: { paddingLeft: spacing.lg, paddingTop: spacing.md },
  lastColumn: { marginRight: spacing.md },
});
