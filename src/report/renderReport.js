import Mustache from 'mustache';
import { ZONE_LABELS } from '../content/labels';
import {
  describeLongTermChange,
  describeZoneChange,
} from '../content/longTermChange';
import {
  describeReportScope,
  REPORT_DISCLAIMER,
  REPORT_METHOD,
} from '../content/report';
import { ZONES } from '../domain/zones';
import { LOGO } from '../theme/logo';
import { formatDate } from '../utils/format';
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

async function buildZoneView(zone, { entriesByZone, change }, files) {
  return {
    zone,
    label: ZONE_LABELS[zone],
    zoneChange: change.zones && describeZoneChange(change.zones[zone]),
    photos: await Promise.all(
      entriesByZone[zone].map(entry => buildPhotoView(entry, files)),
    ),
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
    answer: describeLongTermChange(report.change, report.today),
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
