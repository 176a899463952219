import { errorCodes, pick, types } from '@react-native-documents/picker';

const DEFAULT_FILE_NAME = 'import';
// Android refuses to upload a multipart file that has no content type.
const DEFAULT_MIME_TYPE = 'application/octet-stream';

export const documentPicker = {
  /** Resolves to null when the user cancels. `size` is null when the file's provider omits it. */
  async pickFile() {
    try {
      // Providers report inconsistent types for CSV files, so a filter would hide valid ones.
      const [file] = await pick({ mode: 'import', type: [types.allFiles] });
      const name = file.name ?? DEFAULT_FILE_NAME;
      return {
        name,
        size: file.size,
        formDataPart: { uri: file.uri, name, type: file.type ?? DEFAULT_MIME_TYPE },
      };
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
