import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { logUnexpectedError } from '../../app/logUnexpectedError.js';
import { useRuntime } from '../../app/RuntimeContext.js';

/**
 * Picks and uploads one file at a time. transfer is `{ fileName, progress }` during an upload.
 * pickFile and sendFile resolve to null after a cancellation or a failure, which sets error.
 */
export function useFileUpload() {
  const dispatch = useDispatch();
  const { documentPicker } = useRuntime().services;
  const abortControllerRef = useRef(null);
  const [transfer, setTransfer] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function pickFile(pickerOptions) {
    try {
      return await documentPicker.pickFile(pickerOptions);
    } catch {
      setError({ code: 'file_picker_failed' });
      return null;
    }
  }

  function resetUpload() {
    abortControllerRef.current?.abort();
    setTransfer(null);
    setError(null);
  }

  /** Dispatches createThunk with upload, which has a `file`, and the request's configuration. */
  async function sendFile(createThunk, upload) {
    resetUpload();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onUploadProgress = ({ progress = 0 }) =>
      setTransfer(current => current && { ...current, progress });

    setTransfer({ fileName: upload.file.name, progress: 0 });
    try {
      const requestConfig = { signal, onUploadProgress };
      const result = await dispatch(createThunk({ ...upload, requestConfig }));
      setTransfer(null);
      return result;
    } catch (uploadError) {
      if (!signal.aborted) {
        logUnexpectedError(uploadError);
        setTransfer(null);
        setError(uploadError);
      }
      return null;
    }
  }

  return { transfer, error, pickFile, sendFile, resetUpload };
}
