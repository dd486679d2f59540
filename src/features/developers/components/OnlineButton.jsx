import { Button } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useIsOffline } from '../../../sync/syncHooks';

/** A button that is disabled while offline, with the reason above it. */
export function OnlineButton(buttonProps) {
  const isOffline = useIsOffline();

  return (
    <>
      <OfflineNotice />
      <Button variant="tonal" disabled={isOffline} {...buttonProps} />
    </>
  );
}
