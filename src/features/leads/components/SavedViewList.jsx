import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ChoiceRow,
  Column,
  IconButton,
  Row,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { listActiveFilterNames } from '../leadFilters';
import { useSavedViews } from '../useSavedViews';

const ROW_BUTTON_PROPS = { iconSize: 18, color: 'textTertiary' };

/** The content of the saved views sheet. `viewActions` is the result of useSavedViewActions. */
export function SavedViewList({ filters, viewActions, onApply, closeSheet }) {
  const { t } = useTranslation('leads');
  const { views, activeView } = useSavedViews(filters);
  const hasFilters = listActiveFilterNames(filters).length > 0;

  function closeAndRun(runAction, parameter) {
    closeSheet();
    runAction(parameter);
  }

  return (
    <>
      <Column>
        <ChoiceRow
          option={{ label: t('views.all') }}
          isSelected={!hasFilters}
          onPress={() => closeAndRun(onApply, { sort: filters.sort })}
        />
        {views.map((view) => (
          <Row key={view.id} gap="xxs">
            <Column fill>
              <ChoiceRow
                option={{ label: view.name }}
                isSelected={view === activeView}
                onPress={() => closeAndRun(onApply, view.filters)}
              />
            </Column>
            <SyncMarker record={view} />
            {!view.isBuiltIn && (
              <>
                <IconButton
                  {...ROW_BUTTON_PROPS}
                  icon={Pencil}
                  label={t('views.rename', { name: view.name })}
                  onPress={() => closeAndRun(viewActions.renameView, view)}
                />
                <IconButton
                  {...ROW_BUTTON_PROPS}
                  icon={Trash}
                  label={t('views.delete', { name: view.name })}
                  onPress={() => closeAndRun(viewActions.deleteView, view)}
                />
              </>
            )}
          </Row>
        ))}
      </Column>
      {hasFilters && !activeView ? (
        <Button
          icon={BookmarkPlus}
          label={t('views.create')}
          onPress={() => closeAndRun(viewActions.createView, filters)}
        />
      ) : (
        <Typography variant="caption" color="textTertiary" align="center">
          {t('views.hint')}
        </Typography>
      )}
    </>
  );
}
