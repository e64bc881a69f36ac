import { type ComponentType, useState } from 'react';

import type { PickerWheelProps, PickRequest } from '../../device';
import { type Day, isDay, type Span } from '../../diary/time/day';
import { isTime, type Time } from '../../diary/time/instant';
import { Button } from '../Button';
import { useShowDialog } from '../dialogs/DialogHost';
import { DialogBody } from '../dialogs/dialogs';
import { useEnvironment, useLocalization } from '../environment';

const isValidValue = (value: string, { mode, min, max }: PickRequest) =>
  mode === 'time'
    ? isTime(value)
    : isDay(value) && value >= (min ?? value) && value <= (max ?? value);

type WheelDialogProps = {
  Wheel: ComponentType<PickerWheelProps>;
  request: PickRequest;
  close: (value: string | null) => void;
};

function WheelDialog({ Wheel, request, close }: WheelDialogProps) {
  const { t } = useLocalization();
  const [value, setValue] = useState(request.value);
  const disabled = !isValidValue(value, request);
  return (
    <DialogBody
      title={request.label}
      onCancel={() => close(null)}
      buttons={
        <Button kind="main" label={t.common.ok} disabled={disabled} onPress={() => close(value)} />
      }
    >
      <Wheel {...request} value={value} onChange={setValue} />
    </DialogBody>
  );
}

/** The device's own date and time pickers. Each gives null when cancelled. */
export function usePicker() {
  const { device, localization } = useEnvironment();
  const showDialog = useShowDialog();

  function openPicker(options: Pick<PickRequest, 'mode' | 'label' | 'value' | 'min' | 'max'>) {
    const { picker } = device;
    const { uses24Hours, firstWeekday } = localization.f;
    const request = { ...options, locale: localization.tag, uses24Hours, firstWeekday };
    if ('open' in picker) return picker.open(request);
    return showDialog<string>(options.label, (close) => (
      <WheelDialog Wheel={picker.Wheel} request={request} close={close} />
    ));
  }

  return {
    pickDay: (label: string, value: Day, { from, to }: Partial<Span> = {}) =>
      openPicker({ mode: 'day', label, value, min: from, max: to }) as Promise<Day | null>,
    pickTime: (label: string, value: Time) =>
      openPicker({ mode: 'time', label, value }) as Promise<Time | null>,
  };
}
