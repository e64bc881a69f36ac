import { useState } from 'react';

import { REPORT_SECTIONS, type ReportSection } from '../../diary/model';
import { trimToNull } from '../../diary/text';
import type { ReportOptions } from '../../diary/trends/reportData';
import { renderReport } from '../../report/renderReport';
import { readReportData, readReportOptions, saveReportOptions } from '../../store/report';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { Field } from '../../ui/inputs/Field';
import { ListBox } from '../../ui/layout';
import { CheckRow } from '../../ui/rows';
import { usePdfGenerator } from '../documents/usePdfGenerator';
import { Page } from '../forms/Page';
import { useQuery } from '../state/useQuery';
import { PatientDetailFields } from './PatientDetailFields';
import { ReportPeriodFields } from './ReportPeriodFields';

function ReportForm({ initialOptions }: { initialOptions: ReportOptions }) {
  const localization = useLocalization();
  const messages = localization.t.reportBuilder;
  const { isGenerating, generatePdf } = usePdfGenerator();
  const [options, setOptions] = useState(initialOptions);
  const { sections } = options;
  // Confirmation times are printed inside the dose table.
  const availableSections = REPORT_SECTIONS.filter(
    (name) => name !== 'times' || sections.includes('doses'),
  );
  const hasSections = availableSections.some((name) => sections.includes(name));

  function toggleSection(name: ReportSection, isIncluded: boolean) {
    setOptions({
      ...options,
      sections: isIncluded ? [...sections, name] : sections.filter((other) => other !== name),
    });
  }

  const generateReport = () =>
    generatePdf(async (store, onProgress) => {
      const trimmedOptions = {
        ...options,
        headerName: trimToNull(options.headerName),
        patientNumber: trimToNull(options.patientNumber),
        treatmentReason: trimToNull(options.treatmentReason),
      };
      const data = await readReportData(store, trimmedOptions);
      // The report is still made if its options cannot be saved, as on a full disk.
      await saveReportOptions(store, trimmedOptions).catch(store.device.logError);
      return renderReport(data, localization, onProgress);
    });

  const footer = (
    <Button
      kind="main"
      label={messages.generate}
      disabled={isGenerating || !hasSections}
      onPress={generateReport}
    />
  );
  return (
    <Page title={messages.title} footer={footer}>
      <ReportPeriodFields
        period={options}
        onChange={(period) => setOptions({ ...options, ...period })}
      />
      <Field label={messages.include}>
        <ListBox>
          {availableSections.map((name) => (
            <CheckRow
              key={name}
              label={messages.sections[name]}
              value={sections.includes(name)}
              onChange={(isIncluded) => toggleSection(name, isIncluded)}
            />
          ))}
        </ListBox>
      </Field>
      <PatientDetailFields
        details={options}
        onChange={(details) => setOptions({ ...options, ...details })}
      />
    </Page>
  );
}

export function ReportScreen() {
  const { t } = useLocalization();
  const { data, failure } = useQuery(readReportOptions, undefined);
  return data ? (
    <ReportForm initialOptions={data} />
  ) : (
    <Page title={t.reportBuilder.title}>{failure}</Page>
  );
}
