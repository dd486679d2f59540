import { useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns `closeEditor()`, which goes back, or for a new record opens the optional `detailScreen`.
 */
export function useCloseEditor(detailScreen, recordId) {
  const navigation = useNavigation();
  const route = useRoute();

  return function closeEditor() {
    // The user can leave the editor while its request is open.
    if (!navigation.isFocused()) {
      return;
    }
    if (detailScreen && !route.params?.id) {
      navigation.replace(detailScreen, { id: recordId });
    } else {
      navigation.goBack();
    }
  };
}
