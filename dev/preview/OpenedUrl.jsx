import { describeUrl } from './describeUrl.js';

export function OpenedUrl({ url }) {
  const { appName, recipient, text, isWebPage } = describeUrl(url);

  return (
    <>
      <p className="title">{appName}</p>
      {isWebPage ? (
        <a className="detail" href={url} target="_blank" rel="noreferrer">
          {url}
        </a>
      ) : (
        <p className="detail">{recipient}</p>
      )}
      {text && <p className="detail">{text}</p>}
    </>
  );
}
