export function createFakeDocumentPicker() {
  let nextFile = null;

  return {
    service: {
      /** Resolves to null, as after Cancel, unless `setNextPickedFile` was called. */
      async pickFile() {
        const file = nextFile;
        nextFile = null;
        return file && { name: file.name, size: file.size, formDataPart: file };
      },
    },
    controls: {
      setNextPickedFile({ name, content, mimeType = 'application/octet-stream' }) {
        nextFile = new File([content], name, { type: mimeType });
      },
    },
  };
}
