import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findParentDeclaration } from '../../api/parentDeclarations';
import { useCanOpenScreen, useFeatureEntries, useRecordType } from '../featureRegistry';

/**
 * Lists the manifests' entries that apply to one record.
 * @param {'detailSections' | 'detailTabs' | 'detailActions' | 'briefingSources' | 'quickActions'} listName
 */
export function useDetailEntries(listName, parentType, record) {
  const recordType = useRecordType(findParentDeclaration(parentType)?.entity);

  return useFeatureEntries(listName)
    .filter(({ parentTypes }) => !parentTypes || parentTypes.includes(parentType))
    .filter(({ isAvailable }) => !isAvailable || isAvailable(record, recordType));
}

function useNavigationActions(entries, parentType, record) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOpenScreen = useCanOpenScreen();

  return entries
    .filter(({ screen }) => canOpenScreen(screen))
    .map(({ icon, labelKey, screen, buildParams }) => ({
      icon,
      label: t(labelKey),
      onPress: () => navigation.navigate(screen, buildParams(record, parentType)),
    }));
}

/** Returns the manifests' `detailActions` for one record, as entries for useMenuAction. */
export function useDetailActions(parentType, record) {
  const entries = useDetailEntries('detailActions', parentType, record);
  return useNavigationActions(entries, parentType, record);
}

/** Returns the first permitted action with `isPrimary`, as Button props, or undefined. */
export function usePrimaryDetailAction(parentType, record) {
  const entries = useDetailEntries('detailActions', parentType, record);
  const primaryEntries = entries.filter(({ isPrimary }) => isPrimary);
  return useNavigationActions(primaryEntries, parentType, record)[0];
}
