import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';

const DEFAULT_FILE_NAME = 'import';
// Android refuses to upload a multipart file that has no content type.
const DEFAULT_MIME_TYPE = 'application/octet-stream';

/** iOS can delete a picked file after a minute. Android's URI lasts as long as the activity. */
async function retainFile(uri, fileName) {
  if (Platform.OS !== 'ios') {
    return uri;
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker = {
  /**
   * Resolves to null when the user cancels. `size` is null when the file's provider omits it. Set
   * isReadLater unless the file is uploaded only once, immediately.
   */
  async pickFile({ isReadLater = false } = {}) {
    try {
      // Providers report inconsistent types for CSV files, so a filter would hide valid ones.
      const [file] = await pick({ mode: 'import', type: [types.allFiles] });
      const name = file.name ?? DEFAULT_FILE_NAME;
      const uri = isReadLater ? await retainFile(file.uri, name) : file.uri;
      return {
        name,
        size: file.size,
        formDataPart: { uri, name, type: file.type ?? DEFAULT_MIME_TYPE },
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
