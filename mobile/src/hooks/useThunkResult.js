import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Dispatches createThunk(), which must be memoized, and returns `{ data, error, isLoading, reload }`.
 * A new createThunk clears data. A new refreshKey, or reload, keeps it until the next result.
 */
export function useThunkResult(createThunk, refreshKey) {
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount(count => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    dispatch(createThunk()).then(
      data => isCurrent && setResult({ createThunk, data, error: null }),
      error => isCurrent && setResult({ createThunk, data: null, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createThunk, refreshKey, reloadCount]);

  if (result?.createThunk !== createThunk) {
    return { data: null, error: null, isLoading: true, reload };
  }
  return { data: result.data, error: result.error, isLoading: false, reload };
}
