import { useState } from 'react';
import { Badge } from '../../../design-system/components/Badge.jsx';
import { Button } from '../../../design-system/components/Button.jsx';
import { ChoiceSheet } from '../../../design-system/components/ChoiceSheet.jsx';
import { SettingsGroup } from '../../../design-system/components/SettingsGroup.jsx';
import { SettingsRow } from '../../../design-system/components/SettingsRow.jsx';

/**
 * Lists entries `{ key, label, description, value }`, each of which maps to one of options. An
 * option's badgeTone colours its badge. Entries after initialRowCount are behind "Show all".
 */
export function MappingGroup({ title, footer, entries, options, initialRowCount, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedEntry, setEditedEntry] = useState(null);
  const visibleEntries = isExpanded ? entries : entries.slice(0, initialRowCount);

  function renderEntry(entry) {
    // A member can be deactivated after the preview has matched them.
    const option = options.find(({ value }) => value === entry.value) ?? options.at(-1);
    const tone = option.badgeTone ?? option.tone ?? 'violet';
    return (
      <SettingsRow
        key={entry.key}
        label={entry.label}
        description={entry.description}
        aria-valuetext={option.label}
        badge={<Badge label={option.label} tone={tone} />}
        onPress={() => setEditedEntry(entry)}
      />
    );
  }

  return (
    <>
      <SettingsGroup title={title} footer={footer}>
        {visibleEntries.map(renderEntry)}
        {visibleEntries.length < entries.length && (
          <Button
            label={`Show all ${entries.length}`}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </SettingsGroup>
      <ChoiceSheet
        visible={editedEntry !== null}
        onClose={() => setEditedEntry(null)}
        title={`Import “${editedEntry?.label}” as`}
        options={options}
        value={editedEntry?.value}
        onChange={value => editedEntry && onChange(editedEntry.key, value)}
      />
    </>
  );
}
