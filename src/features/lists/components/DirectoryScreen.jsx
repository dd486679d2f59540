import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import { useMemberField } from '../../../core/lists/filters/fieldHooks';
import { FilterBar } from '../../../core/lists/filters/FilterBar';
import { useListFilters } from '../../../core/lists/filters/useListFilters';
import { useListControls } from '../../../core/lists/useListControls';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  NoMatchesState,
  RecordList,
  spacing,
  Typography,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { formatListCount, getSortInitial } from '../listPresentation';
import { ListScreen } from './ListScreen';

function LetterHeading({ record, previousRecord }) {
  const initial = getSortInitial(record.name);
  if (previousRecord && getSortInitial(previousRecord.name) === initial) {
    return null;
  }

  return (
    <Typography
      role="heading"
      variant="labelStrong"
      color="primary"
      style={[styles.heading, previousRecord && styles.laterHeading]}
    >
      {initial}
    </Typography>
  );
}

/**
 * The list screen of contacts or companies, with letter headings while it is sorted by name.
 * Route parameters: `filters` of `GET /{entity}`, and a `title` that describes them.
 * @param {object} props
 * @param {object} props.declaration The result of buildDirectoryDeclaration.
 * @param {(record: object, rowProps: object) => import('react').ReactNode} props.renderRow
 */
export function DirectoryScreen({
  declaration,
  icon,
  formScreen,
  fields = [],
  menuActions = [],
  renderRow,
}) {
  const { t } = useTranslation();
  const { entity } = declaration;
  const navigation = useNavigation();
  const { title, filters: linkedFilters } = useRoute().params ?? {};
  const filterState = useListFilters(declaration, linkedFilters);
  const ownerField = useMemberField(filterState);
  const controls = useListControls(filterState, { fields: [ownerField, ...fields] });
  const { query, filterLabels, selection, clearFilters } = controls;
  const list = useRecordList(entity, query);

  const addAction = usePermission(`${entity}.edit`) && {
    icon: Plus,
    label: t(`${entity}:add`),
    onPress: () => navigation.navigate(formScreen),
  };
  const importAction = usePermission('records.import') && {
    icon: Upload,
    label: t(`${entity}:import`),
    onPress: () => navigation.navigate(ROUTES.IMPORT, { entity }),
  };

  const hasFilters = filterLabels.length > 0;
  const emptyState = hasFilters ? (
    <NoMatchesState filterLabels={filterLabels} onClear={clearFilters} />
  ) : (
    <EmptyState
      icon={icon}
      title={t(`${entity}:empty.title`)}
      message={t(`${entity}:empty.message`)}
      action={addAction}
      secondaryAction={importAction}
    />
  );

  return (
    <ListScreen
      controls={controls}
      title={title && controls.hasRouteFilters ? title : t(`${entity}:title`)}
      subtitle={formatListCount(entity, list)}
      addAction={addAction}
      menuActions={[importAction, ...menuActions]}
    >
      {(hasFilters || list.isLoading || list.records.length > 0) && (
        <FilterBar controls={controls} />
      )}
      <RecordList
        list={list}
        emptyState={emptyState}
        scrollResetKey={JSON.stringify(query)}
        renderItem={({ item, index }) => (
          <>
            {query.sort === 'name' && (
              <LetterHeading record={item} previousRecord={list.records[index - 1]} />
            )}
            {renderRow(item, selection.getRowProps(item))}
          </>
        )}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.sm },
});
