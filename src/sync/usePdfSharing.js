import { useAction } from '../design-system';
import { usePlatform } from '../platform/PlatformContext';
import { useApi } from './syncHooks';

/** Returns `[sharePdf, isSharing]` for the PDF that the server has at `path`. */
export function usePdfSharing({ path, parameters = {}, fileName }) {
  const api = useApi();
  const { files } = usePlatform();

  return useAction(() =>
    api.downloadFile(path, parameters, (request) =>
      files.shareDownload({ ...request, fileName, mimeType: 'application/pdf' }),
    ),
  );
}
