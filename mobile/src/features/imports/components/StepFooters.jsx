import { useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { getLeadFileErrorMessage } from '../importErrorMessages.js';
import { IMPORT_FIELD_LABELS, listMissingFields } from '../importOptions.js';

export function ColumnStepFooter({ mapping, isStale, error, onRetry, onNext }) {
  const isOnline = useSelector(selectIsDeviceOnline);
  const missingLabels = listMissingFields(mapping).map(field => IMPORT_FIELD_LABELS[field]);
  const isIncomplete = missingLabels.length > 0;

  if (error) {
    return (
      <>
        {isOnline && <Banner tone="red" message={getLeadFileErrorMessage(error)} />}
        <Button label="Try again" size="large" disabled={!isOnline} onPress={onRetry} />
      </>
    );
  }
  return (
    <>
      {isIncomplete && (
        <Banner tone="amber" message={`Choose a column for ${missingLabels.join(' and ')}.`} />
      )}
      <Button
        label="Next"
        size="large"
        loading={isStale}
        disabled={isIncomplete || isStale}
        onPress={onNext}
      />
    </>
  );
}

export function RowStepFooter({ leadCount, errorCount, onNext, onStart, onDiscard }) {
  const isOnline = useSelector(selectIsDeviceOnline);

  if (leadCount > 0) {
    return <Button label="Next" size="large" onPress={onNext} />;
  }
  // The server builds the failed-rows file only for an import that has been started.
  return (
    <>
      <Banner tone="amber" message="This file has no new leads." />
      {errorCount > 0 ? (
        <Button label="Get failed rows" size="large" disabled={!isOnline} onPress={onStart} />
      ) : (
        <Button label="Choose another file" size="large" onPress={onDiscard} />
      )}
    </>
  );
}
