import { useStore } from 'zustand';

import { notifications, reminders, respondToNotification } from './browser/reminders';

/** Notifications that have fallen due, with their actions. */
export function Tray() {
  const delivered = useStore(notifications, (state) => state.delivered);
  const names = useStore(notifications, (state) => state.names);
  return (
    <section id="tray" aria-label="Notifications">
      {Object.values(delivered).map((shown) => (
        <article key={shown.id} data-testid="notification">
          <button onClick={() => respondToNotification(shown, 'open')}>
            <b>{shown.title}</b>
            {shown.body}
          </button>
          {shown.actions.map((action) => (
            <button key={action} onClick={() => respondToNotification(shown, action)}>
              <u>{names[action]}</u>
            </button>
          ))}
          <button onClick={() => void reminders.dismiss(shown.id)}>
            <u>Dismiss</u>
          </button>
        </article>
      ))}
    </section>
  );
}
