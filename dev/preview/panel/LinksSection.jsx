import { Button } from '../Button.jsx';
import { OpenedUrl } from '../OpenedUrl.jsx';
import { useDeviceValues } from '../useDeviceValues.js';
import { Checkbox } from './Checkbox.jsx';
import { HistoryList } from './HistoryList.jsx';
import { Section } from './Section.jsx';

export function LinksSection({ device }) {
  const { controls } = device;
  const values = useDeviceValues(device);

  return (
    <Section title="Links">
      <form className="row" action={formData => controls.openDeepLink(formData.get('url'))}>
        <input className="input" name="url" aria-label="Deep link" defaultValue="leadlark://" />
        <Button label="Open deep link" type="submit" />
      </form>
      <Checkbox
        label="WhatsApp installed"
        isChecked={values.isWhatsAppInstalled}
        onChange={controls.setWhatsAppInstalled}
      />
      <Checkbox
        label="SMS app installed"
        isChecked={values.isSmsInstalled}
        onChange={controls.setSmsInstalled}
      />
      <HistoryList
        items={values.openedUrls}
        emptyText="The app has opened no link."
        renderItem={url => <OpenedUrl url={url} />}
      />
    </Section>
  );
}
