import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

/** Copies a file of any document provider over the local file `destinationUri`. */
export async function copyDocument(sourceUri: string, destinationUri: string): Promise<void> {
  const destination = new File(destinationUri);
  await new File(sourceUri).copy(destination, { overwrite: true });
  // `File.copy` takes the size of a pipe, which an Android provider can serve, to be 0. The legacy
  // copy streams, but blocks the queue that all Expo modules share, so it is not the first choice.
  if (destination.size === 0) await copyAsync({ from: sourceUri, to: destinationUri });
}

/** Resolves to the name of the picked file, or to null when the user cancels. */
export async function copyPickedDocument(
  destinationUri: string,
  onCopyStart?: () => void,
): Promise<string | null> {
  const { assets } = await getDocumentAsync({
    // Providers report one format under many MIME types, so a filter would hide valid files.
    type: '*/*',
    // The library copies on the main thread, where a large file causes an ANR on Android.
    copyToCacheDirectory: false,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  onCopyStart?.();
  await copyDocument(asset.uri, destinationUri);
  return asset.name;
}
