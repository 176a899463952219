export function createFakeClipboard(deviceState) {
  const getClipboardText = () => deviceState.getValues().clipboardText;
  const setClipboardText = clipboardText => deviceState.setValues({ clipboardText });

  return {
    service: { getText: async () => getClipboardText(), setText: setClipboardText },
    controls: { getClipboardText, setClipboardText },
  };
}
