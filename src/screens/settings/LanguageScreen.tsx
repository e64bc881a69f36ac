import { type Language, LANGUAGES } from '../../diary/model';
import { LANGUAGE_NAMES } from '../../i18n/localization';
import { changeLanguage } from '../../store/profile';
import { useLocalization } from '../../ui/environment';
import { Choice } from '../../ui/inputs/chips';
import { Page } from '../forms/Page';
import { useAppState } from '../state/store';
import { useAction } from '../state/useAction';

export function LanguageScreen() {
  const messages = useLocalization().t.language;
  const runAction = useAction();
  const chosenLanguage = useAppState(({ profile, setupLanguage }) =>
    profile ? profile.language : setupLanguage,
  );
  const options = [
    { value: null, label: messages.system },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  const selectLanguage = (language: Language | null) =>
    runAction((store) => changeLanguage(store, language));
  return (
    <Page title={messages.title}>
      <Choice
        bare
        isVertical
        label={messages.title}
        options={options}
        value={chosenLanguage}
        onChange={selectLanguage}
      />
    </Page>
  );
}
