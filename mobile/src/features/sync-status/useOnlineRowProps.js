import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../app/deviceSlice.js';

const OFFLINE_ROW_PROPS = { disabled: true, description: 'Needs a connection' };

/** Returns the SettingsRow props for an action that calls the server instead of using the outbox. */
export function useOnlineRowProps() {
  return useSelector(selectIsDeviceOnline) ? {} : OFFLINE_ROW_PROPS;
}
