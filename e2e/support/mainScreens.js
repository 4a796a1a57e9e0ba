import { expect } from './fixtures';
import { getHeading, openTab, pressButtons } from './interactions';

// Each screen is reached from the one before it.
const MAIN_SCREENS = {
  home: { heading: 'Today’s routine' },
  capture: { buttons: ['Start scan'], heading: 'of 3: Hairline' },
  result: { buttons: ['Close', /^Crown \d+/], heading: '1 January' },
  settings: { buttons: ['Close', 'Settings'], heading: 'Settings' },
  progress: { buttons: ['Back'], tab: 'Progress', heading: 'Progress' },
  compare: { buttons: ['Compare'], heading: 'Compare' },
  calendar: { buttons: ['Back'], tab: 'Calendar', heading: 'Calendar' },
  routine: { tab: 'Routine', heading: /^Routine$/ },
};

/** Opens each main screen and awaits `onScreen(name)`. Starts on Home with the demo history. */
export async function visitMainScreens(page, onScreen) {
  for (const [name, screen] of Object.entries(MAIN_SCREENS)) {
    const { buttons = [], tab, heading } = screen;
    await pressButtons(page, ...buttons);
    if (tab) {
      await openTab(page, tab);
    }
    await expect(getHeading(page, heading)).toBeVisible();
    await onScreen(name);
  }
}
