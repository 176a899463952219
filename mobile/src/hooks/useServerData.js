import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isRefusal } from '../api/ApiError.js';
import { selectIsAppActive, selectIsDeviceOnline } from '../app/deviceSlice.js';
import { logUnexpectedError } from '../app/logUnexpectedError.js';

const POLL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 5000;

/**
 * Loads data that is not synced, whenever the screen becomes visible or the connection returns, and
 * repeatedly while shouldPoll(data). Both functions must be memoized. A failure keeps the last data.
 */
export function useServerData(createThunk, shouldPoll) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const isOnline = useSelector(selectIsDeviceOnline);
  const [data, setData] = useState(null);
  const [error, setError] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);
  const canLoad = isFocused && isAppActive && isOnline;

  useEffect(() => {
    if (!canLoad) {
      return undefined;
    }
    let isCurrent = true;
    let timer;

    function handleData(loadedData) {
      setData(loadedData);
      setError(null);
      if (shouldPoll?.(loadedData)) {
        timer = setTimeout(loadData, POLL_INTERVAL_MS);
      }
    }

    function handleError(loadError) {
      logUnexpectedError(loadError);
      setError(loadError);
      if (!isRefusal(loadError)) {
        timer = setTimeout(loadData, RETRY_INTERVAL_MS);
      }
    }

    function loadData() {
      dispatch(createThunk()).then(
        loadedData => isCurrent && handleData(loadedData),
        loadError => isCurrent && handleError(loadError),
      );
    }

    loadData();
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [canLoad, createThunk, dispatch, reloadCount, shouldPoll]);

  function reload() {
    setError(null);
    setReloadCount(count => count + 1);
  }

  /** Shows the result of a write at once. The reload discards a response that predates it. */
  function updateData(dataOrUpdater) {
    setData(dataOrUpdater);
    reload();
  }

  return { data, error, reload, updateData };
}
