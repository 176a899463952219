import { organizationSchema } from '@leadlark/domain/schemas/organizationSchemas';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Phone from 'lucide-react-native/icons/phone';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { FormSelectField, FormTextField } from '../../../design-system/components/FormFields.jsx';
import { LoadingSkeleton } from '../../../design-system/components/LoadingSkeleton.jsx';
import { ScreenScrollView } from '../../../design-system/components/ScreenScrollView.jsx';
import { selectRecords } from '../../../sync/recordSelectors.js';
import { ManagerScreen } from '../../organizations/components/ManagerScreen.jsx';
import { selectOrganization } from '../../organizations/organizationSelectors.js';
import { SyncBanner } from '../../sync-status/components/SyncBanner.jsx';
import { SettingFormContainer } from '../components/SettingFormContainer.jsx';
import { listCountryOptions, listCurrencyOptions, listTimeZoneOptions } from '../regionOptions.js';
import { useSettingForm } from '../useSettingForm.js';

function OrganizationForm() {
  const [original] = useState(useSelector(selectOrganization));
  const { name, defaultCountry, currency, timeZone } = original;
  const countryOptions = useMemo(() => listCountryOptions(defaultCountry), [defaultCountry]);
  const currencyOptions = useMemo(() => listCurrencyOptions(currency), [currency]);
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);
  const settingForm = useSettingForm({
    entity: 'organization',
    original,
    draftKey: 'organization',
    schema: organizationSchema,
    defaultValues: { name, defaultCountry, currency, timeZone },
    successMessage: 'Organization updated',
  });
  const { control } = settingForm;

  return (
    <SettingFormContainer settingForm={settingForm}>
      <FormTextField
        control={control}
        name="name"
        label="Organization name"
        icon={Building}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormSelectField
        control={control}
        name="defaultCountry"
        label="Default country code"
        hint="Added to phone numbers entered without one. Saved numbers do not change."
        icon={Phone}
        options={countryOptions}
        searchLabel="Search by country or code"
      />
      <FormSelectField
        control={control}
        name="currency"
        label="Currency"
        hint="Shown with lead values. Amounts are not converted."
        icon={Coins}
        options={currencyOptions}
        searchLabel="Search currencies"
      />
      <FormSelectField
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Used for dates in imported files. Reminders and reports follow each phone's clock."
        icon={Clock}
        options={timeZoneOptions}
        searchLabel="Search by city or country"
      />
    </SettingFormContainer>
  );
}

export function OrganizationSettingsScreen() {
  // The outbox can edit the organization only once its record has been pulled.
  const isPulled = useSelector(state => selectRecords(state).organization.size > 0);

  return (
    <ManagerScreen title="Organization details">
      {isPulled ? (
        <OrganizationForm />
      ) : (
        <ScreenScrollView>
          <SyncBanner />
          <LoadingSkeleton />
        </ScreenScrollView>
      )}
    </ManagerScreen>
  );
}
