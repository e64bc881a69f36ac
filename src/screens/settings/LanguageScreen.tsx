import { type Language, LANGUAGES } from '../../diary/model';
import { LANGUAGE_NAMES } from '../../i18n/wording';
import { changeSettings } from '../../store/profile';
import { Choice } from '../../ui/chips';
import { useWording } from '../../ui/environment';
import { Page } from '../shared/Page';
import { useProfile } from '../shared/store';
import { useAction } from '../shared/useAction';

export function LanguageScreen() {
  const messages = useWording().t.language;
  const runAction = useAction();
  const options = [
    { value: null, label: messages.system },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  const selectLanguage = (language: Language | null) =>
    runAction(async (store) => {
      await changeSettings(store, { language });
    });
  return (
    <Page title={messages.title}>
      <Choice
        bare
        isVertical
        label={messages.title}
        options={options}
        value={useProfile().language}
        onChange={selectLanguage}
      />
    </Page>
  );
}
