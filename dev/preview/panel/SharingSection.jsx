import { useDeviceValues } from '../useDeviceValues.js';
import { HistoryList } from './HistoryList.jsx';
import { Section } from './Section.jsx';

export function SharingSection({ device }) {
  const { clipboardText, sharedFiles, sharedTexts } = useDeviceValues(device);

  return (
    <Section title="Clipboard and sharing">
      <textarea
        className="input"
        aria-label="Clipboard"
        placeholder="The clipboard is empty."
        value={clipboardText}
        onChange={event => device.controls.setClipboardText(event.target.value)}
      />
      <HistoryList
        items={sharedFiles}
        emptyText="No file has been shared."
        renderItem={({ fileName, mimeType, base64 }) => (
          <a href={`data:${mimeType};base64,${base64}`} download={fileName}>
            {fileName}
          </a>
        )}
      />
      <HistoryList
        items={sharedTexts}
        emptyText="No text has been shared."
        renderItem={text => <p className="detail">{text}</p>}
      />
    </Section>
  );
}
