import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { logUnexpectedError } from '../../app/logUnexpectedError.js';
import { fetchImportPreview } from './leadImportThunks.js';

const DETECTED_OPTIONS = {};

/**
 * Holds the options that decide how the file is read, and previews each change. isStale is true while
 * preview belongs to earlier options, also after a failed request.
 */
export function useImportPreview(initialPreview) {
  const dispatch = useDispatch();
  const latestRequestIdRef = useRef(0);
  const [options, setOptions] = useState(DETECTED_OPTIONS);
  const [result, setResult] = useState({ options: DETECTED_OPTIONS, preview: initialPreview });
  const [error, setError] = useState(null);

  async function changeOptions(nextOptions) {
    latestRequestIdRef.current += 1;
    const requestId = latestRequestIdRef.current;
    setOptions(nextOptions);
    setError(null);
    try {
      const preview = await dispatch(fetchImportPreview(initialPreview.importId, nextOptions));
      if (requestId === latestRequestIdRef.current) {
        setResult({ options: nextOptions, preview });
      }
    } catch (previewError) {
      logUnexpectedError(previewError);
      if (requestId === latestRequestIdRef.current) {
        setError(previewError);
      }
    }
  }

  const isStale = result.options !== options;
  return { preview: result.preview, options, isStale, error, changeOptions };
}
