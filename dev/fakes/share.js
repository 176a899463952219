const FILE_NAME_PATTERN = /^[^/\\]+\.\w+$/;

export function createFakeShare(deviceState) {
  return {
    service: {
      async shareFile({ fileName, mimeType, base64 }) {
        if (!FILE_NAME_PATTERN.test(fileName)) {
          throw new Error(
            `fileName must have an extension and no path separator, received "${fileName}"`,
          );
        }
        deviceState.appendValue('sharedFiles', { fileName, mimeType, base64 });
      },
      shareText: async text => deviceState.appendValue('sharedTexts', text),
    },
    controls: {
      getSharedFiles: () => deviceState.getValues().sharedFiles,
      getSharedTexts: () => deviceState.getValues().sharedTexts,
    },
  };
}
