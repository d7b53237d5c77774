import { VIDEO_SECONDS } from '@kp/contract/rules/media';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { typeOfMime, type DevicePicker, type PickedFile, type PickRequest } from './picked';

async function chooseDocuments(limit: number): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: ['application/pdf', 'image/*'],
    multiple: limit > 1,
  });
  return (assets ?? []).map(({ uri, name, size, mimeType = 'application/octet-stream' }) => ({
    uri,
    name,
    mimeType,
    type: typeOfMime(mimeType),
    bytes: size,
  }));
}

function fileOf(asset: ImagePicker.ImagePickerAsset): PickedFile {
  const type = asset.type === 'video' ? 'video' : 'photo';
  return {
    uri: asset.uri,
    name: asset.fileName ?? type,
    mimeType: asset.mimeType ?? 'application/octet-stream',
    type,
    bytes: asset.fileSize,
    seconds: asset.duration ? asset.duration / 1000 : undefined,
  };
}

async function launch({ source, video, limit = 1 }: PickRequest) {
  if (source === 'library') {
    if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return 'denied';
    return ImagePicker.launchImageLibraryAsync({
      mediaTypes: video ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      shouldDownloadFromNetwork: true,
    });
  }
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'denied';
  return ImagePicker.launchCameraAsync({
    mediaTypes: source === 'camcorder' ? ['videos'] : ['images'],
    videoMaxDuration: VIDEO_SECONDS,
    quality: 0.9,
  });
}

export const pickOnDevice: DevicePicker = async (request) => {
  if (request.source === 'document') return chooseDocuments(request.limit ?? 1);
  const result = await launch(request);
  return result === 'denied' ? result : (result.assets ?? []).map(fileOf);
};
