import { invertChange, stampChange } from './change';

const context = { today: '2027-03-10', now: 5000 };
const draft = { type: 'setting', id: 'a', key: 'currency', value: 'EUR' };
const stored = { ...draft, value: 'USD', createdAt: 1000, updatedAt: 2000 };

describe('stampChange', () => {
  test('an edit keeps createdAt and takes the current time', () => {
    const [record] = stampChange({ put: [draft] }, () => stored, context);

    expect(record).toEqual({ ...draft, createdAt: 1000, updatedAt: 5000 });
  });

  test('an edit is stamped after a version from a clock that runs ahead', () => {
    const [record] = stampChange(
      { put: [draft] },
      () => ({ ...stored, updatedAt: 9000 }),
      context,
    );

    expect(record.updatedAt).toBe(9001);
  });

  test('an automatic write does not depend on the clock', () => {
    const [record] = stampChange(
      { put: [draft], isAutomatic: true },
      () => undefined,
      context,
    );

    expect(record).toMatchObject({ createdAt: 0, updatedAt: 1 });
  });

  test('an edit keeps unknown fields', () => {
    const [record] = stampChange(
      { put: [draft] },
      () => ({ ...stored, futureField: 7 }),
      context,
    );

    expect(record.futureField).toBe(7);
  });

  test('a tombstone holds none of the deleted content', () => {
    expect(stampChange({ remove: [stored] }, () => stored, context)).toEqual([
      { type: 'setting', id: 'a', updatedAt: 5000, deletedOn: '2027-03-10' },
    ]);
  });
});

describe('invertChange', () => {
  test('removes a record that the change creates', () => {
    expect(invertChange({ put: [draft] }, () => undefined)).toEqual({
      put: [],
      remove: [draft],
    });
  });

  test('restores a record that the change deletes', () => {
    expect(invertChange({ remove: [draft] }, () => stored)).toEqual({
      put: [stored],
      remove: [],
    });
  });
});
