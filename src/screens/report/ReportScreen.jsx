import { useState } from 'react';
import { useSelector } from 'react-redux';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import StatusMessage from '../../components/common/StatusMessage';
import Typography from '../../components/common/Typography';
import RangeControl from '../../components/history/RangeControl';
import ReportContents from '../../components/report/ReportContents';
import { REPORT_FAILURES } from '../../content/report';
import { useReportExport } from '../../hooks/useReportExport';
import { useStartScan } from '../../hooks/useStartScan';
import { selectReport } from '../../store/selectors/report';

/** Makes a PDF for a doctor's visit and shares it. */
export default function ReportScreen({ navigation, route }) {
  const [range, setRange] = useState(route.params?.range ?? 'all');
  const report = useSelector(state => selectReport(state, range));
  const { status, failure, createReport, shareReport } = useReportExport();
  const startScan = useStartScan();
  const header = <ScreenHeader title="Report for your doctor" />;
  const failureBanner = failure && (
    <Banner tone="error" {...REPORT_FAILURES[failure]} />
  );

  if (status === 'creating') {
    return (
      <Screen
        header={header}
        footer={<Button isLoading label="Creating report" />}
      >
        <StatusMessage
          icon="file-document-edit-outline"
          title="Putting it together"
          message="Adding your photos, scores and routine. This takes a few seconds."
        />
      </Screen>
    );
  }
  if (status === 'ready') {
    const actions = (
      <>
        <Button
          icon="export-variant"
          label="Share report"
          onPress={shareReport}
        />
        <Button
          variant="text"
          label="Done"
          onPress={() => navigation.goBack()}
        />
      </>
    );
    return (
      <Screen header={header} footer={actions}>
        {failureBanner}
        <StatusMessage
          icon="file-check-outline"
          title="Your report is ready"
          message="Send it, print it or save it for your visit."
        />
      </Screen>
    );
  }

  const createButton = report && (
    <Button
      icon="file-document-outline"
      label="Create report"
      onPress={() => createReport(report)}
    />
  );
  return (
    <Screen header={header} footer={createButton}>
      {failureBanner}
      <RangeControl range={range} onChange={setRange} />
      {report ? (
        <>
          <ReportContents report={report} />
          {report.hasEarlierImports && (
            <Banner message="Choose All to include your earlier imported photos." />
          )}
          <Typography
            variant="secondary"
            color="onSurfaceVariant"
            align="center"
          >
            The report is made on your phone and goes only where you send it.
          </Typography>
        </>
      ) : (
        <StatusMessage
          icon="file-document-outline"
          title="Nothing to report in this period"
          message="A report needs at least one scan or imported photo."
        >
          <Button
            icon="camera-outline"
            label="Start scan"
            onPress={startScan}
          />
        </StatusMessage>
      )}
    </Screen>
  );
}
