import { createContext, useCallback, useRef, useState } from 'react';
import Toast from 'react-native-toast-message';
import { layoutStyles } from '../components/Stack';
import { CoverableView } from './CoverableView';
import { Sheet } from './Sheet';

export const OpenSheetContext = createContext(null);

function RequestedSheet({ request, isCovered, openSheet, onClosed }) {
  const { title, subtitle, doneLabel, content: Content, contentProps, resolve } = request;
  const sheetRef = useRef(null);

  function closeSheet(result) {
    resolve(result);
    // Content that awaits a request can call this after the user has dismissed the sheet.
    sheetRef.current?.dismissSheet();
  }

  function handleClosed() {
    // Settles a sheet that the user dismissed; after closeSheet it has no effect.
    resolve(undefined);
    onClosed();
  }

  // The sheet renders in a portal above this provider, so its content needs the context again.
  return (
    <Sheet
      ref={sheetRef}
      isCovered={isCovered}
      title={title}
      subtitle={subtitle}
      doneLabel={doneLabel}
      onClosed={handleClosed}
    >
      <OpenSheetContext value={openSheet}>
        <Content {...contentProps} closeSheet={closeSheet} />
      </OpenSheetContext>
    </Sheet>
  );
}

/** Shows the sheets that useDialogs requests. A sheet opened from another stacks on top of it. */
export function DialogProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const nextRequestId = useRef(0);

  const openSheet = useCallback((options) => {
    // An earlier toast would cover the sheet's buttons.
    Toast.hide();

    nextRequestId.current += 1;
    const id = nextRequestId.current;
    return new Promise((resolve) =>
      setRequests((openRequests) => [...openRequests, { ...options, id, resolve }]),
    );
  }, []);

  function removeRequest(requestId) {
    setRequests((openRequests) => openRequests.filter((request) => request.id !== requestId));
  }

  return (
    <OpenSheetContext value={openSheet}>
      <CoverableView isCovered={requests.length > 0} style={layoutStyles.fill}>
        {children}
      </CoverableView>
      {requests.map((request) => (
        <RequestedSheet
          key={request.id}
          request={request}
          isCovered={request !== requests.at(-1)}
          openSheet={openSheet}
          onClosed={() => removeRequest(request.id)}
        />
      ))}
    </OpenSheetContext>
  );
}
