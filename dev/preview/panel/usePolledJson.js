import { useEffect, useState } from 'react';
import { fetchJson } from '../environment.js';

const POLL_INTERVAL_MS = 2000;

/** Returns the latest response body of url, or null while the preview server does not respond. */
export function usePolledJson(url) {
  const [body, setBody] = useState(null);

  useEffect(() => {
    const fetchBody = () => fetchJson(url).then(setBody, () => setBody(null));
    fetchBody();
    const intervalId = setInterval(fetchBody, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [url]);

  return body;
}
