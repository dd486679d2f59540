import { useEffect, useRef } from 'react';
import { useFeedback } from '../../../design-system';
import { useOutboxItems } from '../../../sync/syncHooks';

/** A save is confirmed before the server answers, so a rejection takes that confirmation back. */
export function RejectionWatcher() {
  const { retractSuccess } = useFeedback();
  const items = useOutboxItems();
  const previousItemsRef = useRef(items);

  useEffect(() => {
    const knownErrors = new Set(previousItemsRef.current.map((item) => item.error));
    previousItemsRef.current = items;

    if (items.some(({ error }) => error && !knownErrors.has(error))) {
      retractSuccess();
    }
  }, [items, retractSuccess]);

  return null;
}
