import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { selectIsDeviceOnline } from '../../../app/deviceSlice.js';
import { logUnexpectedError } from '../../../app/logUnexpectedError.js';
import { Banner } from '../../../design-system/components/Banner.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { FormContainer } from '../../../design-system/components/FormContainer.jsx';
import { ScreenContainer } from '../../../design-system/components/ScreenContainer.jsx';
import { ScreenHeader } from '../../../design-system/components/ScreenHeader.jsx';
import { usePendingAction } from '../../../design-system/hooks/usePendingAction.js';
import { spacing } from '../../../design-system/tokens/layout.js';
import { formatCount } from '../../../formatting/text.js';
import { DiscardChangesSheet } from '../../../forms/DiscardChangesSheet.jsx';
import { OfflineBanner } from '../../sync-status/components/OfflineBanner.jsx';
import { getLeadFileErrorMessage } from '../importErrorMessages.js';
import { countImportedSamePhoneRows, getMapping } from '../importOptions.js';
import { selectImportAssigneeIds } from '../importSelectors.js';
import { startImport } from '../leadImportThunks.js';
import { useImportPreview } from '../useImportPreview.js';
import { useWizardSteps } from '../useWizardSteps.js';
import { ColumnStep } from './ColumnStep.jsx';
import { DetailStep } from './DetailStep.jsx';
import { RowStep } from './RowStep.jsx';
import { ColumnStepFooter, RowStepFooter } from './StepFooters.jsx';
import { StepHeading } from './StepHeading.jsx';

const STEPS = [
  { name: 'columns', title: 'Match columns', instruction: 'Tap anything that is matched wrongly.' },
  { name: 'rows', title: 'Check rows', instruction: 'Nothing has been added yet.' },
  { name: 'details', title: 'Add details', instruction: 'These apply to the leads in this file.' },
];
const DEFAULT_DECISION = { samePhoneAction: 'skip', samePhoneExceptions: [] };

export function ImportWizard({ initialPreview, onStarted, onDiscard }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsDeviceOnline);
  const { preview, options, isStale, error, changeOptions } = useImportPreview(initialPreview);
  const form = useForm({ defaultValues: { source: 'other', tagIds: [] } });
  const [decision, setDecision] = useState(DEFAULT_DECISION);
  const [chosenIds, setChosenIds] = useState(null);
  const [startError, setStartError] = useState(null);
  const mapping = getMapping(preview, options);
  const assigneeIds = useSelector(
    state => selectImportAssigneeIds(state, { chosenIds, mapping }),
    shallowEqual,
  );
  const leadCount = preview.newCount + countImportedSamePhoneRows(preview, decision);

  const [submitImport, isStarting] = usePendingAction(async () => {
    setStartError(null);
    try {
      const startOptions = { ...options, ...decision, ...form.getValues(), assigneeIds };
      onStarted(await dispatch(startImport(preview.importId, startOptions)));
    } catch (requestError) {
      logUnexpectedError(requestError);
      setStartError(requestError);
    }
  });
  const { stepIndex, isEnteringStep, goBack, goForward, discardSheetProps } = useWizardSteps({
    isLocked: isStarting,
    onDiscard,
  });
  const stepName = STEPS[stepIndex].name;

  function changeSheet(sheetName) {
    setDecision(DEFAULT_DECISION);
    changeOptions({ sheetName });
  }

  const footer = (
    <View style={[styles.footer, isEnteringStep && styles.inert]}>
      {!isOnline && <OfflineBanner consequence="Reconnect to continue with this file." />}
      {startError && stepName !== 'columns' && (
        <Banner tone="red" message={getLeadFileErrorMessage(startError)} />
      )}
      {stepName === 'columns' && (
        <ColumnStepFooter
          mapping={mapping}
          isStale={isStale}
          error={error}
          onRetry={() => changeOptions(options)}
          onNext={goForward}
        />
      )}
      {stepName === 'rows' && (
        <RowStepFooter
          leadCount={leadCount}
          errorCount={preview.errorCount}
          onNext={goForward}
          onStart={submitImport}
          onDiscard={onDiscard}
        />
      )}
      {stepName === 'details' && (
        <Button
          label={`Import ${formatCount(leadCount, 'lead')}`}
          size="large"
          disabled={!isOnline}
          onPress={submitImport}
        />
      )}
    </View>
  );

  return (
    <ScreenContainer>
      <ScreenHeader
        title="Import leads"
        subtitle={`${formatCount(preview.rowCount, 'row')} · ${preview.fileName}`}
        onBack={goBack}
      />
      <FormContainer key={stepName} footer={footer}>
        <StepHeading steps={STEPS} stepIndex={stepIndex} />
        {stepName === 'columns' && (
          <ColumnStep
            preview={preview}
            options={options}
            onChange={changeOptions}
            onChangeSheet={changeSheet}
          />
        )}
        {stepName === 'rows' && (
          <RowStep preview={preview} decision={decision} onChangeDecision={setDecision} />
        )}
        {stepName === 'details' && (
          <DetailStep
            mapping={mapping}
            control={form.control}
            assigneeIds={assigneeIds}
            onChangeAssignees={setChosenIds}
          />
        )}
      </FormContainer>
      <DiscardChangesSheet
        title="Discard this import?"
        message="Your choices for this file will be lost."
        {...discardSheetProps}
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  inert: { pointerEvents: 'none' },
});
