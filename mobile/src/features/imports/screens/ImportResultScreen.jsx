import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { getErrorMessage } from '../../../api/errorMessages.js';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { useServerData } from '../../../hooks/useServerData.js';
import { navigateToRoute } from '../../../navigation/navigateToRoute.js';
import { ROUTES } from '../../../navigation/routeNames.js';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { ServerDataFallback } from '../../sync-status/components/ServerDataFallback.jsx';
import { ImportActions } from '../components/ImportActions.jsx';
import { ImportSummary } from '../components/ImportSummary.jsx';
import { IMPORT_RESULT_MESSAGES } from '../importErrorMessages.js';
import { isImportActive } from '../importStatus.js';
import { fetchImport } from '../leadImportThunks.js';

export function ImportResultScreen({ navigation, route }) {
  const { importId } = route.params;
  const isOnline = useSelector(selectIsDeviceOnline);
  const createThunk = useCallback(() => fetchImport(importId), [importId]);
  const {
    data: leadImport,
    error,
    reload,
    updateData,
  } = useServerData(createThunk, isImportActive);
  const openLeads = () => navigateToRoute(navigation, ROUTES.leads);

  return (
    <ScreenContainer>
      <ScreenHeader title="Import" subtitle={leadImport?.fileName} onBack={navigation.goBack} />
      <FormContainer footer={<Button label="View leads" size="large" onPress={openLeads} />}>
        {!isOnline && (
          <OfflineBanner consequence="The import is not affected. This screen updates when you reconnect." />
        )}
        {isOnline && leadImport && error && (
          <Banner
            tone="amber"
            title="Not up to date"
            message={getErrorMessage(error, IMPORT_RESULT_MESSAGES)}
          />
        )}
        {leadImport ? (
          <>
            <ImportSummary leadImport={leadImport} />
            <ImportActions leadImport={leadImport} onChange={updateData} />
          </>
        ) : (
          <ServerDataFallback
            title="Couldn't load this import"
            error={error}
            errorMessages={IMPORT_RESULT_MESSAGES}
            onRetry={reload}
          />
        )}
      </FormContainer>
    </ScreenContainer>
  );
}
