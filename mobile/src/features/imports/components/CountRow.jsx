import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';
import { ThemedText } from '../../../design-system/components/ThemedText.jsx';
import { formatInteger } from '../../../formatting/text.js';

export function CountRow({ count, ...rowProps }) {
  const countText = formatInteger(count);

  return (
    <SettingsRow
      aria-valuetext={countText}
      trailing={<ThemedText variant="subheading">{countText}</ThemedText>}
      {...rowProps}
    />
  );
}
