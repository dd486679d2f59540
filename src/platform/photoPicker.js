import { lightFormat } from 'date-fns/lightFormat';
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

const EXTENSION_BY_TYPE = { 'image/jpeg': 'jpg', 'image/png': 'png', 'image/gif': 'gif' };

const ERROR_CODE_BY_PICKER_CODE = {
  camera_unavailable: 'CAMERA_UNAVAILABLE',
  permission: 'PHOTO_ACCESS_DENIED',
  photo_unavailable: 'PHOTO_UNAVAILABLE',
  photo_undecodable: 'PHOTO_UNDECODABLE',
};

function createPickerError(pickerCode, message = `Photo picker failed with "${pickerCode}"`) {
  return Object.assign(new Error(message), { code: ERROR_CODE_BY_PICKER_CODE[pickerCode] });
}

/** The picker keeps a PNG, and on iOS a GIF. It encodes the rest as JPEG, whatever type it reports. */
function getEncodedType(pickerType) {
  const preservedTypes = Platform.OS === 'ios' ? ['image/png', 'image/gif'] : ['image/png'];
  return preservedTypes.includes(pickerType) ? pickerType : 'image/jpeg';
}

/** The picker's file name is a random id, so the name is built from the current time. */
function toPickedFile({ uri, type: pickerType, fileSize: size }, index) {
  const type = getEncodedType(pickerType);
  const timestamp = lightFormat(Date.now(), 'yyyy-MM-dd-HHmmss');
  const name = `photo-${timestamp}-${index + 1}.${EXTENSION_BY_TYPE[type]}`;
  return { name, type, size, formDataValue: { uri, name, type } };
}

function toPickedFiles({ assets = [], errorCode, errorMessage }) {
  if (errorCode) {
    throw createPickerError(errorCode, errorMessage);
  }
  // A cloud photo that cannot be downloaded is reported as an asset without content.
  if (assets.some(({ fileSize }) => !fileSize)) {
    throw createPickerError('photo_unavailable');
  }
  // Android returns a photo that it cannot decode, such as HEIC before version 9, with its location.
  if (assets.some(({ width }) => width <= 0)) {
    throw createPickerError('photo_undecodable');
  }
  return assets.map(toPickedFile);
}

/** On iOS, the picker opens the camera even when it is refused or restricted. */
async function requestIosCameraAccess() {
  const status = await request(PERMISSIONS.IOS.CAMERA);
  if (status !== RESULTS.GRANTED) {
    throw createPickerError(status === RESULTS.UNAVAILABLE ? 'camera_unavailable' : 'permission');
  }
}

/** Resolves to a list with the photo, or to an empty one when the user cancels. */
export async function takePhoto() {
  // Android's camera app needs no permission of ours.
  if (Platform.OS === 'ios') {
    await requestIosCameraAccess();
  }
  return toPickedFiles(await launchCamera(PHOTO_OPTIONS));
}

/** Opens the system's photo picker, which needs no permission. */
export async function pickPhotos({ selectionLimit = MAX_SELECTION_COUNT } = {}) {
  const options = { ...PHOTO_OPTIONS, selectionLimit };
  return toPickedFiles(await launchImageLibrary(options));
}
