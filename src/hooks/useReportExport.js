import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { renderReport } from '../report/renderReport';
import { logError } from '../utils/logError';

const REPORT_DIRECTORY = 'temporary/report';

/**
 * Creates a report's PDF and opens the share sheet.
 * `status` is `choosing`, `creating` or `ready`; `failure` is `creation`, `sharing` or absent.
 */
export function useReportExport() {
  const navigation = useNavigation();
  const { files, pdf, sharing } = useServices();
  const [job, setJob] = useState({ status: 'choosing' });

  async function sharePdf(path) {
    setJob({ status: 'ready', path });
    try {
      await sharing.shareFile(path, 'application/pdf');
    } catch (error) {
      logError('Failed to share the report', error);
      setJob({ status: 'ready', path, failure: 'sharing' });
    }
  }

  async function createReport(report) {
    const path = `${REPORT_DIRECTORY}/whorl-report-${report.today}.pdf`;
    setJob({ status: 'creating' });
    try {
      await files.remove(REPORT_DIRECTORY);
      await pdf.savePdf(await renderReport(report, files), path);
    } catch (error) {
      logError('Failed to create the report', error);
      setJob({ status: 'choosing', failure: 'creation' });
      return;
    }
    // The share sheet must not open over another screen.
    if (navigation.isFocused()) {
      await sharePdf(path);
    }
  }

  return {
    status: job.status,
    failure: job.failure,
    createReport,
    shareReport: () => sharePdf(job.path),
  };
}
