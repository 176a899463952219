import { Platform } from 'react-native';
import Share from 'react-native-share';

function getFileOptions(fileName, url) {
  if (Platform.OS === 'ios') {
    return { url, filename: fileName };
  }
  // With `url`, Android appends the MIME type's extension, or ".null" for a type that it does not
  // know. With `urls` it keeps the name, but fewer apps accept the resulting intent.
  if (fileName.endsWith('.xlsx')) {
    return { url, filename: fileName.replace(/\.xlsx$/, '') };
  }
  return { urls: [url], filenames: [fileName] };
}

/** Both methods also resolve when the user dismisses the share sheet. */
export const share = {
  async shareFile({ fileName, mimeType, base64 }) {
    // The library uses the name as the path of a temporary file.
    const sanitizedFileName = fileName.replace(/[/\\]/g, '-');
    await Share.open({
      ...getFileOptions(sanitizedFileName, `data:${mimeType};base64,${base64}`),
      type: mimeType,
      // The library's Android file provider does not cover its default, the external cache.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
