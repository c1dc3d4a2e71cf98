import { z } from 'zod';
import { joinParagraphs } from '../../parsing/collections';
import { listRows, type JsonObject } from '../../parsing/jsonValues';
import { readRows } from '../../parsing/readRows';
import {
  optionalNumber,
  optionalText,
  optionalTime,
  rawObject,
  requiredText,
} from '../../parsing/valueSchemas';
import type { WarningCounter } from '../../report/WarningCounter';
import type { SourceNote } from '../../source/SourceData';

const rowSchema = z.object({ _id: requiredText, lastOperationTime: optionalTime });

const noteSchema = rowSchema
  .extend({ title: optionalText, note: optionalText, member: optionalText, date: optionalTime })
  .transform((row): SourceNote => ({
    id: `notes/${row._id}`,
    kind: 'journal',
    title: row.title,
    body: row.note,
    memberId: row.member,
    time: row.date ?? row.lastOperationTime,
  }));

const boardMessageSchema = rowSchema
  .extend({
    title: optionalText,
    message: optionalText,
    writtenBy: optionalText,
    writtenFor: optionalText,
    writtenAt: optionalTime,
  })
  .transform((row): SourceNote => ({
    id: `boardMessages/${row._id}`,
    kind: 'thought',
    title: row.title,
    body: row.message,
    memberId: row.writtenFor,
    authorId: row.writtenBy,
    time: row.writtenAt ?? row.lastOperationTime,
  }));

const reminderSchema = rowSchema.extend({
  name: optionalText,
  message: optionalText,
  dayInterval: optionalNumber,
  time: rawObject.pipe(z.object({ hour: optionalNumber, minute: optionalNumber })),
  delayInHours: optionalNumber,
});

function describeSchedule({
  dayInterval,
  time,
  delayInHours,
}: z.output<typeof reminderSchema>): string | null {
  if (delayInHours !== null) {
    return `In Simply Plural: ${Math.round(delayInHours * 60)} min after a front change.`;
  }
  if (dayInterval === null || time.hour === null) return null;
  const interval = dayInterval === 1 ? 'day' : `${dayInterval} days`;
  const minute = String(time.minute ?? 0).padStart(2, '0');
  return `In Simply Plural: every ${interval} at ${time.hour}:${minute}.`;
}

export function readNotes(file: JsonObject, warnings: WarningCounter): SourceNote[] {
  // Real exports have the misspelled key too.
  const reminderRows = [file.repeatedReminders, file.repeatedRemidners, file.automatedReminders];
  const reminders = readRows(reminderRows.flatMap(listRows), reminderSchema, warnings);
  warnings.addWarning('unscheduledReminder', reminders.length);

  return [
    ...readRows(file.notes, noteSchema, warnings),
    ...readRows(file.boardMessages, boardMessageSchema, warnings),
    ...reminders.map((row): SourceNote => ({
      id: `reminders/${row._id}`,
      kind: 'reminder',
      title: row.name,
      body: joinParagraphs(row.message, describeSchedule(row)),
      time: row.lastOperationTime,
    })),
  ];
}
