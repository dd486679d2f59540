import { useNavigation, useRoute } from '@react-navigation/native';

/** Returns `closeEditor()`, which goes back after an edit and opens `detailScreen` for a new record. */
export function useCloseEditor(detailScreen, recordId) {
  const navigation = useNavigation();
  const route = useRoute();

  return function closeEditor() {
    // The user can leave the editor while its request is open.
    if (!navigation.isFocused()) {
      return;
    }
    if (route.params?.id) {
      navigation.goBack();
    } else {
      navigation.replace(detailScreen, { id: recordId });
    }
  };
}
