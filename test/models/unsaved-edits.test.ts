import { getDoseAction, getSyncState, groupUnsavedEdits } from '@/models/unsaved-edits';
import { buildDoseLog } from '@test/builders/records';

const WAITING_EDIT = { record: { id: 'a' }, failureCode: undefined };
const REFUSED_EDIT = { record: { id: 'a' }, failureCode: 'unknownProduct' };
const TIME = '2027-01-01T08:15:00.000Z';

test('several edits of one record count once', () => {
  expect(groupUnsavedEdits([WAITING_EDIT, WAITING_EDIT]).waiting).toHaveLength(1);
});

test('a newer edit replaces a refused edit of the same record', () => {
  expect(groupUnsavedEdits([REFUSED_EDIT, WAITING_EDIT])).toEqual({
    refused: [],
    waiting: [WAITING_EDIT],
  });
});

test.each([
  ['synced', {}],
  ['syncing', { hasSynced: false }],
  ['syncing', { edits: groupUnsavedEdits([WAITING_EDIT]) }],
  ['failed', { failureCode: 'unavailable' }],
  ['offline', { isOnline: false, failureCode: 'network' }],
  ['refused', { isOnline: false, edits: groupUnsavedEdits([REFUSED_EDIT]) }],
])('the state is %s for %j', (expectedState, overrides) => {
  const edits = groupUnsavedEdits([]);
  const conditions = { edits, isOnline: true, hasSynced: true, failureCode: null, ...overrides };

  expect(getSyncState(conditions)).toBe(expectedState);
});

test.each([
  ['taken', buildDoseLog()],
  ['snoozed', buildDoseLog({ status: 'pending', snoozedUntil: TIME })],
  ['undone', buildDoseLog({ status: 'pending' })],
  ['undone', buildDoseLog({ deletedAt: TIME })],
])('a dose log reads as %s (case %#)', (expectedAction, log) => {
  expect(getDoseAction(log)).toBe(expectedAction);
});
