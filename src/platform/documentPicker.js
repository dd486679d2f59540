import { errorCodes, isKnownType, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

// Wildcards have no iOS type identifier, and Android has two MIME types for CSV.
const PREDEFINED_TYPES = {
  '*/*': types.allFiles,
  'audio/*': types.audio,
  'image/*': types.images,
  'video/*': types.video,
  'text/csv': types.csv,
};

/** The picker filters by MIME type on Android and by uniform type identifier on iOS. */
function toPickerTypes(mimeType) {
  if (mimeType in PREDEFINED_TYPES) {
    return PREDEFINED_TYPES[mimeType];
  }
  if (Platform.OS === 'android') {
    return mimeType;
  }

  return isKnownType({ kind: 'mimeType', value: mimeType }).UTType ?? [];
}

/** Opens the system's document picker. Resolves to null when the user cancels. */
export async function pickFile({ mimeTypes = ['*/*'] } = {}) {
  try {
    const [file] = await pick({ type: mimeTypes.flatMap(toPickerTypes) });
    const name = file.name ?? 'file';
    const type = file.type ?? 'application/octet-stream';

    return { name, type, size: file.size, formDataValue: { uri: file.uri, name, type } };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
