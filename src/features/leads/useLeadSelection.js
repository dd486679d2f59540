import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useFeedback } from '../../design-system';

// Each selected lead becomes an outbox item, and this many fit in one request.
const MAX_SELECT_ALL_COUNT = 200;

/** Selection among `leads`. A lead that a filter hides does not count as selected. */
export function useLeadSelection(leads) {
  const { t } = useTranslation('leads');
  const { showWarning } = useFeedback();
  const [selectedIds, setSelectedIds] = useState(null);
  const isSelecting = selectedIds !== null;

  const toggleLead = useCallback((lead) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (!nextIds.delete(lead.id)) {
        nextIds.add(lead.id);
      }
      return nextIds;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function selectAllLeads() {
    setSelectedIds(new Set(leads.slice(0, MAX_SELECT_ALL_COUNT).map((lead) => lead.id)));
    if (leads.length > MAX_SELECT_ALL_COUNT) {
      showWarning(t('selection.limited', { count: MAX_SELECT_ALL_COUNT }));
    }
  }

  return {
    isSelecting,
    selectedLeads: isSelecting ? leads.filter((lead) => selectedIds.has(lead.id)) : [],
    isSelected: (lead) => isSelecting && selectedIds.has(lead.id),
    toggleLead,
    selectAllLeads,
    startSelection: () => setSelectedIds(new Set()),
    endSelection: () => setSelectedIds(null),
  };
}
