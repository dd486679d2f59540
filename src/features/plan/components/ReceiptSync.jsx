import { useEffect } from 'react';
import { usePlatform } from '../../../platform/PlatformContext';
import { useApi } from '../../../sync/syncHooks';
import { submitReceipt } from '../api';

async function submitActiveReceipt(billing, api) {
  const { receipt } = await billing.getPlan();
  if (receipt) {
    await submitReceipt(api, receipt);
  }
}

/** Sends a purchase that the server can lack: one that was approved later, or whose request failed. */
export function ReceiptSync() {
  const { billing } = usePlatform();
  const api = useApi();

  useEffect(() => {
    // The Plan screen repeats the request, and shows its failure.
    submitActiveReceipt(billing, api).catch(() => {});
  }, [billing, api]);

  return null;
}
