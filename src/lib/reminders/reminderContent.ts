/** Anyone can read it on the lock screen, so it names no condition, substance or journal entry. */
export const REMINDER_CONTENT = { title: 'Evenkeel', body: 'Have two minutes for today?' };
