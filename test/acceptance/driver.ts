type TextMatcher = string | RegExp;

/**
 * All that an acceptance check may do, so that the same checks run in Chromium and on a phone.
 * The device speaks British English and keeps London time. Controls go by their accessible label.
 */
export type Driver = {
  /** A fresh install, with the clock at this instant. */
  install: (now: string, options?: { denyNotifications: boolean }) => Promise<void>;
  restart: () => Promise<void>;
  /** Moves the clock on, delivers what falls due, and returns to the app. */
  setClock: (now: string) => Promise<void>;
  tap: (label: TextMatcher) => Promise<void>;
  /** Replaces a field's text. */
  type: (label: string, text: string) => Promise<void>;
  swipeLeft: (label: TextMatcher, fractionOfWidth: number) => Promise<void>;
  see: (text: TextMatcher) => Promise<void>;
  dontSee: (text: TextMatcher) => Promise<void>;
  seeControl: (label: TextMatcher) => Promise<void>;
  /** Waits until exactly this many notifications have arrived and are still showing. */
  seeNotifications: (count: number) => Promise<void>;
  /** Taps a control, and fails unless the system's settings are asked for. */
  tapToOpenSettings: (label: TextMatcher) => Promise<void>;
  /** Taps a control, and answers the file picker with this file. */
  tapToPick: (label: TextMatcher, file: { name: string; text: string }) => Promise<void>;
  /** Taps a control, and gives the text of the file that it saves or shares. */
  tapToReceive: (label: TextMatcher) => Promise<string>;
};
