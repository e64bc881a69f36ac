import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';

import { trimToNull } from '../../diary/text';
import { getLaterDay } from '../../diary/time/day';
import { renderDoseSheet } from '../../report/renderDoseSheet';
import { readDoseSheetData } from '../../store/doseSheet';
import { changeSettings } from '../../store/profile';
import { Button } from '../../ui/Button';
import { useLocalization } from '../../ui/environment';
import { DayField } from '../../ui/inputs/pickerFields';
import { TextField } from '../../ui/inputs/TextField';
import { Intro } from '../../ui/Intro';
import { Notice } from '../../ui/Notice';
import { Page } from '../forms/Page';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import type { RouteProps } from '../routes';
import { useProfile, useToday } from '../state/store';
import { useQuery } from '../state/useQuery';
import { usePdfGenerator } from './usePdfGenerator';

export function DoseSheetScreen({ navigation }: RouteProps<'DoseSheet'>) {
  const localization = useLocalization();
  const { t } = localization;
  const today = useToday();
  const savedName = useProfile().patientName;
  const [nameText, setNameText] = useState(savedName ?? '');
  const [firstDay, setFirstDay] = useState(today);
  const { data, failure } = useQuery(readDoseSheetData, firstDay);
  const { isGenerating, generatePdf } = usePdfGenerator();
  const patientName = trimToNull(nameText);
  const isNameEdited = patientName !== trimToNull(savedName);
  useLeaveGuard(isNameEdited);

  const generateSheet = () =>
    generatePdf(async (store) => {
      if (isNameEdited) await changeSettings(store, { patientName });
      return renderDoseSheet(await readDoseSheetData(store, firstDay), localization);
    });

  return (
    <Page
      title={t.doseSheet.title}
      footer={
        data?.hasPlan !== false && (
          <Button
            kind="main"
            label={t.reportBuilder.generate}
            disabled={isGenerating || !data}
            onPress={generateSheet}
          />
        )
      }
    >
      {failure}
      {data?.hasPlan === false ? (
        <Notice attention message={t.doseSheet.noPlan}>
          <Button
            label={t.calendar.addSchedule}
            onPress={() => navigation.navigate('ScheduleEditor')}
          />
        </Notice>
      ) : (
        <Intro glyph={Printer} message={t.doseSheet.intro} hint={t.doseSheet.replaceHint} />
      )}
      <TextField label={t.alertCard.fields.patientName} value={nameText} onChange={setNameText} />
      <DayField
        label={t.common.firstDay}
        value={getLaterDay(firstDay, today)}
        within={{ from: today }}
        onChange={setFirstDay}
      />
    </Page>
  );
}
