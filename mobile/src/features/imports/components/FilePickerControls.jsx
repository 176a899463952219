import FileUp from 'lucide-react-native/icons/file-up';
import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { UploadProgress } from './UploadProgress.jsx';

/** upload is the result of useFileUpload. */
export function FilePickerControls({ upload, describeError, onPress }) {
  const isOnline = useSelector(selectIsDeviceOnline);

  if (upload.transfer) {
    return <UploadProgress transfer={upload.transfer} onCancel={upload.resetUpload} />;
  }
  return (
    <>
      {upload.error && <Banner tone="red" message={describeError(upload.error)} />}
      <Button
        label="Choose file"
        icon={FileUp}
        size="large"
        disabled={!isOnline}
        onPress={onPress}
      />
    </>
  );
}
