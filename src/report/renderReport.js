import Mustache from 'mustache';
import { ZONE_LABELS } from '../content/labels';
import {
  describeLongTermChange,
  describeZoneChange,
} from '../content/longTermChange';
import {
  describeReportScope,
  FIRST_SCORE_CAVEATS,
  REPORT_DISCLAIMER,
  REPORT_METHOD,
} from '../content/report';
import { compareEntries } from '../domain/history/photoHistory';
import { ZONES } from '../domain/zones';
import { LOGO } from '../theme/logo';
import { formatDate, formatDateSpan } from '../utils/format';
import { buildChartView } from './chartView';
import { buildListViews } from './listViews';
import { REPORT_STYLES } from './styles';
import { REPORT_PARTIALS, REPORT_TEMPLATE } from './templates';

async function buildPhotoView({ photo, localDate, scan, score }, files) {
  const isStored = await files.exists(photo.path);
  return {
    base64: isStored ? await files.readBase64(photo.path) : null,
    date: formatDate(localDate, 'shortDayMonthYear'),
    detail: scan ? `Score ${score}` : 'Imported',
    isImported: !scan,
  };
}

async function buildZoneView(zone, { entriesByZone, change, scans }, files) {
  const entries = entriesByZone[zone];
  const photos = await Promise.all(
    entries.map(entry => buildPhotoView(entry, files)),
  );
  if (entries.length === 2) {
    const { caveat } = compareEntries(entries[0], entries[1], scans);
    photos[0].caveat = FIRST_SCORE_CAVEATS[caveat];
  }
  return {
    zone,
    label: ZONE_LABELS[zone],
    zoneChange: change.zones && describeZoneChange(change.zones[zone]),
    photos,
  };
}

function buildAnswerView({ change, today }) {
  const { scans, zones } = change;
  return {
    ...describeLongTermChange(change, today),
    dateSpan:
      zones && formatDateSpan(scans[0].localDate, scans.at(-1).localDate),
  };
}

/**
 * Renders a report from `selectReport` as one self-contained HTML document.
 *
 * @param {import('../services/types').Files} files
 */
export async function renderReport(report, files) {
  const view = {
    styles: REPORT_STYLES,
    logo: LOGO,
    scope: describeReportScope(report),
    answer: buildAnswerView(report),
    zones: await Promise.all(
      ZONES.map(zone => buildZoneView(zone, report, files)),
    ),
    chart: report.chartData && buildChartView(report.chartData),
    ...buildListViews(report),
    method: REPORT_METHOD,
    disclaimer: REPORT_DISCLAIMER,
  };
  return Mustache.render(REPORT_TEMPLATE, view, REPORT_PARTIALS);
}
