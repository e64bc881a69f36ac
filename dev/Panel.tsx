import { clear } from 'idb-keyval';
import { DateTime } from 'luxon';
import { useStore } from 'zustand';

import type { ReminderBlock } from '../src/device';
import { DAY_MS } from '../src/diary/time/day';
import { createNow, HOUR_MS, MINUTE_MS } from '../src/diary/time/instant';
import { clock, controls, setClock } from './browser/controls';
import { notifications } from './browser/reminders';
import { PanelLock } from './PanelLock';
import { PanelMemoryCard } from './PanelMemoryCard';
import { SAMPLE_DAY_COUNTS } from './sampleDiary';

const SHIFTS = {
  '−1 day': -DAY_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
};

const ZONES = ['America/Los_Angeles', 'Europe/London', 'Australia/Sydney'];

const BLOCKS: [ReminderBlock, string][] = [
  ['permission', 'Deny permission'],
  ['dosesMuted', 'Mute the dose channel'],
  ['inexact', 'Turn exact alarms off'],
];

async function eraseEverything() {
  await clear();
  localStorage.clear();
  location.reload();
}

export function Panel() {
  const { zone, textScale, blocks } = useStore(controls);
  const pending = useStore(notifications, (state) => state.pending);
  const toggleBlock = (block: ReminderBlock) =>
    controls.setState({
      blocks: blocks.includes(block) ? blocks.filter((each) => each !== block) : [...blocks, block],
    });
  return (
    <aside id="panel" aria-label="Development panel">
      <fieldset>
        <legend>Clock</legend>
        <input
          type="datetime-local"
          aria-label="Set the clock"
          value={createNow(clock.epochMs(), clock.zone()).instant.slice(0, 16)}
          onChange={({ target }) =>
            target.value &&
            setClock(DateTime.fromISO(target.value, { zone: clock.zone() }).toMillis())
          }
        />
        <select
          aria-label="Time zone"
          value={zone ?? ''}
          onChange={({ target }) => controls.setState({ zone: target.value })}
        >
          <option value="">Own zone</option>
          {ZONES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
        <button onClick={() => setClock(Date.now())}>Real time</button>
        {Object.entries(SHIFTS).map(([label, ms]) => (
          <button key={label} onClick={() => setClock(clock.epochMs() + ms)}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Diary</legend>
        {[...SAMPLE_DAY_COUNTS.keys()].map((name) => (
          <button key={name} onClick={() => location.assign(`?sample=${name}`)}>
            Sample: {name}
          </button>
        ))}
        <button onClick={() => void eraseEverything()}>Erase everything</button>
      </fieldset>
      <fieldset>
        <legend>Text size</legend>
        {[1, 1.25, 1.5, 2].map((scale) => (
          <button
            key={scale}
            disabled={scale === textScale}
            onClick={() => controls.setState({ textScale: scale })}
          >
            {scale * 100}%
          </button>
        ))}
      </fieldset>
      <PanelLock />
      <PanelMemoryCard />
      <fieldset>
        <legend>Notifications</legend>
        {BLOCKS.map(([block, label]) => (
          <label key={block}>
            <input
              type="checkbox"
              checked={blocks.includes(block)}
              onChange={() => toggleBlock(block)}
            />
            {label}
          </label>
        ))}
        <ol>
          {Object.values(pending)
            .sort((a, b) => a.at.epochMs - b.at.epochMs)
            .map(({ id, at, title }) => (
              <li key={id} data-testid="pending-reminder">
                {at.day} {at.time} {title}
              </li>
            ))}
        </ol>
      </fieldset>
    </aside>
  );
}
