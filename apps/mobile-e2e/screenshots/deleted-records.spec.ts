import { millisecondsInDay } from 'date-fns/constants';
import {
  openChannel,
  openRecentlyDeleted,
  runMessageAction,
  sendText,
  switchFront,
} from '../support/chatSteps';
import { expect, test } from '../support/fixtures';
import type { PreviewApp } from '../support/PreviewApp';

const DAYS_LEFT_BY_TABLE = {
  Note: 30,
  Message: 30,
  Channel: 30,
  Habit: 29,
  FrontSession: 29,
  Group: 12,
  CustomFieldDef: 12,
  FrontComment: 12,
  SleepLog: 2,
  Poll: 0.1,
};

/** Marks one row of each table as deleted, which is much faster than ten screens. */
async function markRowsDeleted(app: PreviewApp) {
  await app.page.evaluate(
    ({ daysLeftByTable, dayMs }) => {
      for (const [table, daysLeft] of Object.entries(daysLeftByTable)) {
        const row = [...window.coveyPreview.tables.get(table)!.values()].find(
          ({ createdAt }) => createdAt !== 0,
        );
        Object.assign(row, {
          deleted: true,
          isRestorable: true,
          purgeAt: Date.now() + daysLeft * dayMs,
        });
      }
    },
    { daysLeftByTable: DAYS_LEFT_BY_TABLE, dayMs: millisecondsInDay },
  );
}

test('recently deleted', async ({ app }) => {
  await app.launchApp({ sample: 'extreme' });
  await markRowsDeleted(app);
  await openRecentlyDeleted(app);
  await app.captureScreen('deleted-list');
  await app.pressButton(/Note · /);
  await app.captureScreen('deleted-note');
  await app.pressButton('Restore');
  await expect(app.getByText('Note restored')).toBeVisible();
  await app.captureScreen('deleted-restored');
  await app.pressButton(/Channel · /);
  await app.pressButton('Delete forever');
  await expect(app.getByRole('dialog', 'Delete forever?')).toBeVisible();
  await app.captureScreen('deleted-confirmation');
  await app.pressButton('Cancel');
  await app.getByTestId('deleted-record').first().hover();
  await app.page.mouse.wheel(0, 2000);
  await app.captureScreen('deleted-list-end');
});

test('recently deleted, hidden and empty', async ({ app }) => {
  await app.launchApp({ sample: 'typical' });
  await openRecentlyDeleted(app);
  await app.captureScreen('deleted-empty');

  await openChannel(app, 'Night owls');
  await sendText(app, 'Just between us');
  await runMessageAction(app, 'Just between us', 'Delete');
  await app.pressButton('Edit channel');
  await app.pressButton('Delete channel');
  await app.pressButton('Delete');
  await switchFront(app, 'Not sure');
  await openRecentlyDeleted(app);
  await app.pressButton('Message in Night owls');
  await app.captureScreen('deleted-hidden-message');
});
