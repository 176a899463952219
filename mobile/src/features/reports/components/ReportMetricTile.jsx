import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useSelector } from 'react-redux';
import { MetricTile } from '../../../design-system/components/MetricTile.jsx';
import { formatInteger } from '../../../formatting/text.js';
import { selectCurrency } from '../../organizations/organizationSelectors.js';
import { describeConversionCounts } from '../metricText.js';
import { formatPeriod } from '../periodText.js';
import { compareMetric, formatMetric, METRICS } from '../reportMetrics.js';
import { useDrillDown } from '../useDrillDown.js';

function getConvertedSubset(summary) {
  return { title: 'Converted', leads: summary.convertedLeads };
}

function listRatedFollowUps(summary) {
  return summary.onTimeFollowUps.concat(summary.lateFollowUps);
}

function describeFraction(records, allRecords) {
  return `${formatInteger(records.length)} of ${formatInteger(allRecords.length)}`;
}

/** Prevents a line break inside `₹2.5 L` or `25 new`. */
function joinNumbersToUnits(text) {
  return text.replace(/(\d) /g, '$1\u00A0');
}

const TILES = {
  created: {
    icon: UserPlus,
    tone: 'violet',
    getSubset: summary => ({ title: 'New leads', leads: summary.createdLeads }),
  },
  converted: { icon: CircleCheck, tone: 'green', getSubset: getConvertedSubset },
  conversionRate: {
    icon: Target,
    tone: 'blue',
    getSubset: getConvertedSubset,
    describeCounts: describeConversionCounts,
  },
  lost: {
    icon: CircleX,
    tone: 'red',
    getSubset: summary => ({ title: 'Lost', leads: summary.lostLeads }),
  },
  wonValue: { icon: Trophy, tone: 'green', getSubset: getConvertedSubset },
  openValue: {
    icon: Wallet,
    tone: 'cyan',
    getSubset: summary => ({ title: 'Open leads', leads: summary.openLeads }),
  },
  firstContact: {
    icon: Timer,
    tone: 'amber',
    getSubset: summary => ({ title: 'New leads contacted', leads: summary.contactedLeads }),
    describeCounts: summary =>
      `${describeFraction(summary.contactedLeads, summary.createdLeads)} contacted`,
  },
  onTimeRate: {
    icon: CalendarCheck,
    tone: 'pink',
    getSubset: summary => ({ title: 'Follow-ups due', followUps: listRatedFollowUps(summary) }),
    describeCounts: summary =>
      `${describeFraction(summary.onTimeFollowUps, listRatedFollowUps(summary))} on time`,
  },
};

/** metricKey is a key of METRICS. report needs only `{ summary, previousSummary, isInProgress }`. */
export function ReportMetricTile({ metricKey, report }) {
  const currency = useSelector(selectCurrency);
  const createDrillDown = useDrillDown();
  const metric = METRICS[metricKey];
  const { icon, tone, getSubset, describeCounts } = TILES[metricKey];
  const { summary } = report;
  const comparison = compareMetric(metric, report, currency);
  const caption = describeCounts
    ? `${describeCounts(summary)}\n${comparison.text}`
    : comparison.text;

  return (
    <MetricTile
      label={metric.label}
      value={formatMetric(metric, summary, currency)}
      caption={joinNumbersToUnits(caption)}
      captionTone={comparison.tone}
      icon={icon}
      tone={tone}
      onPress={createDrillDown({ ...getSubset(summary), subtitle: formatPeriod(summary.period) })}
    />
  );
}
