import { useNavigation } from '@react-navigation/native';
import * as ROUTES from '../../core/routes';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { generateId } from '../../utils/ids';

/** Returns a function that opens the template editor, and resolves to the template once saved. */
export function useNewTemplate() {
  const navigation = useNavigation();
  const { getRecordView } = useWorkspaceSync();

  function waitForFocus() {
    return new Promise((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  return async function writeTemplate() {
    const newId = generateId();
    navigation.navigate(ROUTES.TEMPLATE_FORM, { kind: 'workflow', newId });
    await waitForFocus();
    return getRecordView('templates').getRecord(newId);
  };
}
