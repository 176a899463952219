import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '../../../design-system/components/Banner.jsx';

/** consequence says what being offline means on this screen. */
export function OfflineBanner({ consequence }) {
  return <Banner tone="slate" icon={CloudOff} message={`You're offline. ${consequence}`} />;
}
