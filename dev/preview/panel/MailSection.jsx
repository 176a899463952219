import { MAIL_PATH } from '../environment.js';
import { HistoryList } from './HistoryList.jsx';
import { Section } from './Section.jsx';
import { usePolledJson } from './usePolledJson.js';

function MailMessage({ message }) {
  const [linkUrl] = message.text.match(/https?:\/\/\S+/) ?? [];

  return (
    <>
      <p className="title">{message.subject}</p>
      <p className="detail">To {message.to}</p>
      <p className="detail">{message.text.trim()}</p>
      {linkUrl && (
        <a className="button" href={linkUrl} target="_blank" rel="noreferrer">
          Open the link
        </a>
      )}
    </>
  );
}

export function MailSection() {
  const messages = usePolledJson(MAIL_PATH) ?? [];

  return (
    <Section title="Received mail">
      <HistoryList
        items={messages}
        emptyText="The server has sent no mail."
        renderItem={message => <MailMessage message={message} />}
      />
    </Section>
  );
}
