import { isBackupReminderDue } from './backupReminder';

const NOW = new Date('2027-01-31T12:00:00.000Z');
const OVERDUE_TIMES = {
  onboardedAt: '2026-06-01T00:00:00.000Z',
  lastBackupAt: null,
  dismissedAt: null,
};

describe.each(['onboardedAt', 'lastBackupAt', 'dismissedAt'])('after %s', (name) => {
  it('is not due within 30 days', () => {
    expect(isBackupReminderDue({ ...OVERDUE_TIMES, [name]: '2027-01-01T12:00:01.000Z' }, NOW)).toBe(
      false,
    );
  });

  it('is due at 30 days', () => {
    expect(isBackupReminderDue({ ...OVERDUE_TIMES, [name]: '2027-01-01T12:00:00.000Z' }, NOW)).toBe(
      true,
    );
  });
});

it('is due when the last backup is dated a year ahead', () => {
  expect(
    isBackupReminderDue({ ...OVERDUE_TIMES, lastBackupAt: '2028-01-31T12:00:00.000Z' }, NOW),
  ).toBe(true);
});
