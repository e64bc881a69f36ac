import Phone from 'lucide-react-native/icons/phone';

import { getReadingPosition } from '../../diary/inr/targetRange';
import type { Reading } from '../../diary/model';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/dialogs';
import { useEnvironment, useLocalization } from '../../ui/environment';
import { useProfile } from '../state/store';

/** A device without a dialler shows the number under `title` instead. */
export function useCallNumber() {
  const { device } = useEnvironment();
  const { showAlert } = useDialogs();
  return (title: string, phoneNumber: string) =>
    device.dial(phoneNumber).catch((error) => {
      device.logError(error);
      return showAlert({ title, message: phoneNumber });
    });
}

/** Renders nothing without `phoneNumber`. */
export function CallButton({ label, phoneNumber }: { label: string; phoneNumber: string | null }) {
  const callNumber = useCallNumber();
  if (!phoneNumber) return null;
  return <Button glyph={Phone} label={label} onPress={() => callNumber(label, phoneNumber)} />;
}

/** Renders nothing if `inr` is in range. */
export function CallClinicButton({ inr }: { inr: Reading }) {
  const { t } = useLocalization();
  const profile = useProfile();
  if (getReadingPosition(inr, profile) === 'in') return null;
  return <CallButton label={t.visit.callClinic} phoneNumber={profile.clinicPhone} />;
}
