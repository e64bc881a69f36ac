import { useStore } from 'zustand';

import type { AuthenticationResult } from '../src/device';
import { appSwitcher, authentication } from './browser/screenLock';

const RESULTS: [AuthenticationResult, string][] = [
  ['granted', 'Recognises the owner'],
  ['denied', 'Refuses, or is cancelled'],
  ['unavailable', 'Is not set up'],
];

export function PanelLock() {
  const { result } = useStore(authentication);
  const { isOpen, isPreviewHidden } = useStore(appSwitcher);
  return (
    <fieldset>
      <legend>The phone’s lock</legend>
      {RESULTS.map(([value, label]) => (
        <label key={value}>
          <input
            type="radio"
            name="authentication"
            checked={value === result}
            onChange={() => authentication.setState({ result: value })}
          />
          {label}
        </label>
      ))}
      <button onClick={() => appSwitcher.setState({ isOpen: !isOpen })}>
        {isOpen ? 'Return to the app' : 'Leave the app'}
      </button>
      <output>App switcher’s picture: {isPreviewHidden ? 'hidden' : 'shown'}</output>
    </fieldset>
  );
}
