import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

import type { Day } from '../../diary/time/day';
import { useLocalization } from '../../ui/environment';
import { ListBox } from '../../ui/layout';
import { LinkRow } from '../../ui/rows';
import { useRoutes } from '../routes';

export function SinceInrLink({ visitDate }: { visitDate?: Day }) {
  const { t } = useLocalization();
  const { navigate } = useRoutes();
  return (
    <ListBox>
      <LinkRow
        glyph={ClipboardCheck}
        label={t.sinceInr.title}
        onPress={() => navigate('SinceInr', { visitDate })}
      />
    </ListBox>
  );
}
