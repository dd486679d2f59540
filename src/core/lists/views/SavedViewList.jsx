import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import {
  Button,
  Chip,
  ChoiceRow,
  Column,
  IconButton,
  Row,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { useMember } from '../../members/hooks';
import { useSavedViews } from './useSavedViews';

function ViewRow({ view, isSelected, onPress, onOpenMenu }) {
  const { t } = useTranslation('lists');
  const { member } = useProfile();
  const author = useMember(view.memberId);
  const sharingText =
    author && author.id !== member.id
      ? t('views.sharedBy', { name: author.displayName })
      : t('views.shared');

  return (
    <Row gap="xxs">
      <Column fill>
        <ChoiceRow
          option={{ label: view.name, description: view.shared ? sharingText : undefined }}
          isSelected={isSelected}
          onPress={onPress}
        />
      </Column>
      <SyncMarker record={view} />
      {onOpenMenu && (
        <IconButton
          icon={Ellipsis}
          iconSize={18}
          color="textTertiary"
          label={t('views.manage', { name: view.name })}
          onPress={onOpenMenu}
        />
      )}
    </Row>
  );
}

/** The content of the saved views sheet. `viewActions` is the result of useSavedViewActions. */
export function SavedViewList({ declaration, filters, viewActions, onApply, closeSheet }) {
  const { t } = useTranslation('lists');
  const { views, activeView } = useSavedViews(declaration, filters);
  const { canManageView, createView, openViewMenu } = viewActions;

  function closeAndRun(runAction, parameter) {
    closeSheet();
    runAction(parameter);
  }

  return (
    <>
      <Column>
        {views.map((view) => (
          <ViewRow
            key={view.id}
            view={view}
            isSelected={view === activeView}
            onPress={() => closeAndRun(onApply, { sort: filters.sort, ...view.filters })}
            onOpenMenu={canManageView(view) && (() => closeAndRun(openViewMenu, view))}
          />
        ))}
      </Column>
      {activeView ? (
        <Typography variant="caption" color="textTertiary" align="center">
          {t('views.hint')}
        </Typography>
      ) : (
        <Button
          icon={BookmarkPlus}
          label={t('views.create')}
          onPress={() => closeAndRun(createView)}
        />
      )}
    </>
  );
}

/** Opens the saved views of a list whose header has no room for them. */
export function SavedViewsChip({ controls }) {
  const { t } = useTranslation('lists');

  return (
    <Chip
      icon={Bookmark}
      label={t('views.shortTitle')}
      aria-label={t('views.title')}
      onPress={controls.openViews}
    />
  );
}
