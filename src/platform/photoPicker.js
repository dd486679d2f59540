import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

const MAX_EDGE_PIXEL_COUNT = 2048;
const MAX_SELECTION_COUNT = 10;

// A quality below 1 makes the picker encode a photo again, without its location.
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_EDGE_PIXEL_COUNT,
  maxHeight: MAX_EDGE_PIXEL_COUNT,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

const ERROR_CODE_BY_PICKER_CODE = {
  camera_unavailable: 'CAMERA_UNAVAILABLE',
  permission: 'PHOTO_ACCESS_DENIED',
};

function createPickerError(pickerCode, message = `Photo picker failed with "${pickerCode}"`) {
  return Object.assign(new Error(message), { code: ERROR_CODE_BY_PICKER_CODE[pickerCode] });
}

function toPickedFiles({ assets = [], errorCode, errorMessage }) {
  if (errorCode) {
    throw createPickerError(errorCode, errorMessage);
  }
  return assets.map(({ uri, fileName: name, type: pickerType, fileSize: size }) => {
    // On iOS, the picker derives the type from the extension.
    const type = pickerType === 'image/jpg' ? 'image/jpeg' : pickerType;
    return { name, type, size, formDataValue: { uri, name, type } };
  });
}

/** Resolves to a list with the photo, or to an empty one when the user cancels. */
export async function takePhoto() {
  // Without access, iOS shows a black viewfinder. Android's camera app needs no permission of ours.
  if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
    throw createPickerError('permission');
  }
  return toPickedFiles(await launchCamera(PHOTO_OPTIONS));
}

/** Opens the system's photo picker, which needs no permission. */
export async function pickPhotos() {
  const options = { ...PHOTO_OPTIONS, selectionLimit: MAX_SELECTION_COUNT };
  return toPickedFiles(await launchImageLibrary(options));
}
