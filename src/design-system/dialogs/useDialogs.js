import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useContext, useMemo } from 'react';
import { insertBreakOpportunities } from '../../utils/lineBreaks';
import { ActionList } from './ActionList';
import { ChoiceList, MultipleChoiceList } from './ChoiceList';
import { Confirmation } from './Confirmation';
import { OpenSheetContext } from './DialogProvider';
import { TextPrompt } from './TextPrompt';

/**
 * Bottom sheets as promises. Each function takes `title`, an optional `subtitle` and the props of
 * its content component, and resolves to undefined when the user dismisses the sheet.
 */
export function useDialogs() {
  const openSheet = useContext(OpenSheetContext);
  const { dismissAll } = useBottomSheetModal();

  return useMemo(() => {
    /** `content` is a component that also receives `closeSheet(result)`. See Sheet for `doneLabel`. */
    function showSheet(content, { title, subtitle, doneLabel, ...contentProps }) {
      return openSheet({
        title: title && insertBreakOpportunities(title),
        subtitle,
        doneLabel,
        content,
        contentProps,
      });
    }

    return {
      showSheet,
      /** Resolves to the chosen option. */
      chooseOption: (options) => showSheet(ChoiceList, options),
      /** Resolves to the chosen values. */
      chooseValues: (options) => showSheet(MultipleChoiceList, options),
      /** Resolves to true when confirmed. */
      confirmAction: (options) => showSheet(Confirmation, options),
      /** Resolves to the trimmed text. */
      promptText: (options) => showSheet(TextPrompt, options),
      showActions: (options) => showSheet(ActionList, options),
      /** For a navigation from outside the app, whose screen an open sheet would cover. */
      dismissSheets: dismissAll,
    };
  }, [openSheet, dismissAll]);
}
