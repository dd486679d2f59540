import { useServerQuery } from '../../sync/useServerQuery';
import { fetchMailSettings } from './api';

/** The member's signature and logging address, as a result of useServerQuery. */
export function useMailSettings() {
  return useServerQuery({ queryKey: ['mailSettings'], fetchData: fetchMailSettings });
}
